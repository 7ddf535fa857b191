import type { Assembly } from './assembly';
import { combine, defineAssembly, type Definition, listInsulations } from './definition';

/** Blown fiberglass level with a 2x4 joist. Insulation beyond this also covers the joist. */
const JOIST_DEPTH_R_VALUE = 9.1;

const atticCeiling = { category: 'ceiling', family: 'atticCeiling' } as const;

function createCeilingAssembly(finishId: string, rValue: number, spacingIn: number): Assembly {
  return {
    series: ['film_inside_up', finishId, 'film_attic'],
    framing: {
      fractionId: `framing_roof_${spacingIn}`,
      framingPath: ['lumber_2x4', Math.max(0, rValue - JOIST_DEPTH_R_VALUE)],
      cavityPath: [rValue],
    },
  };
}

export function defineCeilings(): Definition[] {
  // This uses a published R-value, because the layers alone give a U-factor 38% higher.
  const uninsulatedCeiling = defineAssembly(
    {
      ...atticCeiling,
      number: 'C16A-0',
      group: 'Drywall ceiling',
      name: 'Attic ceiling, no insulation',
      description: 'Drywall or plaster ceiling under attic, no insulation',
      insulationRValue: 0,
    },
    { series: ['assembly_bare_ceiling'] },
  );
  const drywallInsulations = listInsulations([7, 11, 13, 19, 22, 25, 30, 38, 44, 49, 60]);
  const drywallCeilings = combine([24, 16], drywallInsulations).map(
    ([spacingIn, { cavityR, label }]) =>
      defineAssembly(
        {
          ...atticCeiling,
          number: `C16A-${cavityR}-${spacingIn}`,
          group: 'Drywall ceiling',
          name: `Attic ceiling, ${label}`,
          description: `Drywall ceiling under attic, ${label}, ${spacingIn === 24 ? 'trusses' : 'joists'} ${spacingIn} in. o.c.`,
          insulationRValue: cavityR,
          isCommon: spacingIn === 24 && [19, 30, 38, 49].includes(cavityR),
        },
        createCeilingAssembly('gypsum_0.5', cavityR, spacingIn),
      ),
  );
  const plasterCeilings = listInsulations([7, 11, 19, 30, 38, 49]).map(({ cavityR, label }) =>
    defineAssembly(
      {
        ...atticCeiling,
        number: `C16B-${cavityR}`,
        group: 'Plaster ceiling',
        name: `Plaster attic ceiling, ${label}`,
        description: `Lath and plaster ceiling under attic, ${label}, joists 16 in. o.c.`,
        insulationRValue: cavityR,
      },
      createCeilingAssembly('plaster_lath_0.75', cavityR, 16),
    ),
  );
  return [uninsulatedCeiling, ...drywallCeilings, ...plasterCeilings];
}
