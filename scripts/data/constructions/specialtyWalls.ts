import { createLayer } from './assembly';
import { combine, defineAssembly, type Definition } from './definition';
import { brickVeneer, describeCladding, stucco, vinylSiding, wallFilms } from './wallLayers';

/** The mean thickness of a wall of round logs, as a fraction of their diameter. */
const ROUND_LOG_THICKNESS_RATIO = 0.9;

function defineLogWalls(): Definition[] {
  return [6, 8, 10, 12, 14, 16].map((diameterIn) =>
    defineAssembly(
      {
        number: `W14A-${diameterIn}`,
        category: 'wall',
        family: 'log',
        group: 'Log',
        name: `Log wall, ${diameterIn} in.`,
        description: `Round logs, ${diameterIn} in. average diameter`,
      },
      { series: [...wallFilms, createLayer('softwood', diameterIn * ROUND_LOG_THICKNESS_RATIO)] },
    ),
  );
}

function definePanelWalls(): Definition[] {
  return combine([14, 18, 22, 28, 33, 36, 44, 55], [vinylSiding, brickVeneer]).map(
    ([coreR, cladding]) =>
      defineAssembly(
        {
          number: `W14B-${coreR}-${cladding.code}`,
          category: 'wall',
          family: cladding === brickVeneer ? 'structuralPanelBrickVeneer' : 'structuralPanel',
          group: 'Insulated panel (SIP)',
          name: `SIP, ${cladding.label}, R-${coreR}`,
          description: `Structural insulated panel, R-${coreR} core, ${describeCladding(cladding)}`,
          insulationRValue: coreR,
        },
        { series: [...wallFilms, 'gypsum_0.5', `sip_wall_r${coreR}_lumber`, ...cladding.layers] },
      ),
  );
}

function defineConcreteFormWalls(): Definition[] {
  const forms = [...combine(['EPS'], [2, 2.5, 3, 4]), ...combine(['XPS'], [2, 3, 4])];
  return combine(forms, [stucco, brickVeneer]).map(([[foam, foamIn], cladding]) =>
    defineAssembly(
      {
        number: `W14C-${foam}${foamIn}-${cladding.code}`,
        category: 'wall',
        family: 'insulatedConcreteForm',
        group: 'Insulated concrete form (ICF)',
        name: `ICF, ${cladding.label}, ${foamIn} in. ${foam}`,
        description: `Insulated concrete form, 6 in. core, ${foamIn} in. ${foam} on each face, ${cladding.label}`,
      },
      {
        series: [
          ...wallFilms,
          'gypsum_0.5',
          `icf_${foam.toLowerCase()}_${foamIn}`,
          ...cladding.layers,
        ],
      },
    ),
  );
}

function defineAeratedConcreteWalls(): Definition[] {
  return combine([400, 500, 600], [8, 10, 12]).map(([densityKgM3, thicknessIn]) =>
    defineAssembly(
      {
        number: `W14D-${densityKgM3}-${thicknessIn}`,
        category: 'wall',
        family: 'solidMasonry',
        group: 'Aerated concrete (AAC)',
        name: `Aerated concrete, ${thicknessIn} in.`,
        description: `Autoclaved aerated concrete, ${thicknessIn} in., ${densityKgM3} kg/m³, stucco`,
      },
      {
        series: [
          ...wallFilms,
          'stucco_0.375',
          createLayer(`aac_${densityKgM3}`, thicknessIn),
          'plaster_0.5',
        ],
      },
    ),
  );
}

function defineEarthWalls(): Definition[] {
  const materials = [
    { code: 'S18', label: 'Straw bale, 18 in.', layer: 'straw_bale' },
    { code: 'A10', label: 'Adobe, 10 in.', layer: createLayer('adobe', 10) },
    { code: 'A14', label: 'Adobe, 14 in.', layer: createLayer('adobe', 14) },
  ];
  return materials.map(({ code, label, layer }) =>
    defineAssembly(
      {
        number: `W14E-${code}`,
        category: 'wall',
        family: 'solidMasonry',
        group: 'Straw bale or adobe',
        name: label,
        description: `${label} thick`,
      },
      { series: [...wallFilms, layer] },
    ),
  );
}

export function defineSpecialtyWalls(): Definition[] {
  return [
    ...defineLogWalls(),
    ...definePanelWalls(),
    ...defineConcreteFormWalls(),
    ...defineAeratedConcreteWalls(),
    ...defineEarthWalls(),
  ];
}
