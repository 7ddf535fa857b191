import { z } from 'zod';

import { getSlabNominalUFactor } from '../../../src/catalog/typeFactories';
import { envelopeFamilyLabels } from '../../../src/domain/envelopeLabels';
import { createKeyCell, numberCell, readSourceTable } from '../readSourceTable';
import { createLayer, type Framing } from './assembly';
import {
  combine,
  defineAssembly,
  type Definition,
  listInsulations,
  roundUFactor,
  selectJoistSize,
  type Variant,
} from './definition';

const slabInsulations = {
  none: { prefix: 'F22A', location: '', extent: '' },
  edgeVertical3Ft: { prefix: 'F22B', location: 'at edge', extent: ' (3 ft down)' },
  underSlab4Ft: { prefix: 'F22C', location: 'underneath', extent: ' (outer 4 ft)' },
  edgeAndUnderSlab4Ft: { prefix: 'F22D', location: 'at edge and underneath', extent: ' (4 ft)' },
};

const soils = {
  heavyMoist: { code: 'M', label: 'heavy moist or unknown soil' },
  heavyDryOrLightMoist: { code: 'D', label: 'heavy dry or light moist soil' },
  lightDry: { code: 'L', label: 'light dry soil' },
};

const slabSchema = z.object({
  insulation: createKeyCell(slabInsulations),
  rValue: numberCell,
  soil: createKeyCell(soils),
  fFactor: numberCell,
});

function defineSlabs(): Definition[] {
  return readSourceTable('slabs.csv', slabSchema).map(({ insulation, rValue, soil, fFactor }) => {
    const { prefix, location, extent } = slabInsulations[insulation];
    const label = rValue === 0 ? 'no insulation' : `R-${rValue} ${location}`;
    return {
      number: `${prefix}-${rValue}-${soils[soil].code}`,
      category: 'floor',
      family: 'slab',
      group: envelopeFamilyLabels.slab,
      name: `Slab, ${label}`,
      description: `Concrete slab on grade, ${label}${extent}, ${soils[soil].label}`,
      uFactor: roundUFactor(getSlabNominalUFactor(fFactor)),
      fFactor,
      insulationRValue: rValue,
      isCommon:
        soil === 'heavyMoist' && (insulation === 'none' || insulation === 'edgeVertical3Ft'),
    };
  });
}

const basementFloorSchema = z.object({
  shortestSideFt: numberCell,
  isInsulated: z.stringbool(),
  uFactor: numberCell,
});

function defineBasementFloors(): Definition[] {
  const rows = readSourceTable('basement-floors.csv', basementFloorSchema);
  return rows.map(({ shortestSideFt, isInsulated, uFactor }) => {
    const label = isInsulated ? 'insulated' : 'no insulation';
    return {
      number: `${isInsulated ? 'F21B' : 'F21A'}-${shortestSideFt}`,
      category: 'floor',
      family: 'basementFloor',
      group: envelopeFamilyLabels.basementFloor,
      name: `Basement floor, ${label}`,
      description: `Basement floor 2 ft or more below grade, ${label}, shortest side about ${shortestSideFt} ft`,
      uFactor,
      insulationRValue: isInsulated ? undefined : 0,
      isCommon: !isInsulated && shortestSideFt === 28,
    };
  });
}

const carpet: Variant = { code: 'C', label: 'carpet', layers: ['floor_carpet'] };
const hardwood: Variant = { code: 'H', label: 'hardwood', layers: ['floor_hardwood'] };
const tile: Variant = { code: 'T', label: 'tile or vinyl', layers: ['floor_tile'] };

/** No U-factor includes the shelter of the space below; the surface's `adjacentSpace` adds it. */
const spacesBelow = [
  { prefix: 'F19A', family: 'floorOverVentedCrawlspace', label: 'vented crawlspace' },
  { prefix: 'F19B', family: 'floorOverSealedCrawlspace', label: 'unheated basement' },
  { prefix: 'F19C', family: 'floorOverGarage', label: 'garage' },
  { prefix: 'F20A', family: 'floorOverOutdoors', label: 'outdoor air' },
] as const;

function createJoistFraming(cavityR: number): Framing | undefined {
  if (cavityR === 0) return undefined;
  return {
    fractionId: 'framing_floor_16',
    framingPath: [`lumber_${selectJoistSize(cavityR)}`],
    cavityPath: [cavityR],
  };
}

function defineWoodFloors({ prefix, family, label }: (typeof spacesBelow)[number]): Definition[] {
  const filmBelow = family === 'floorOverOutdoors' ? 'film_outside_winter' : 'film_inside_down';
  const insulations = listInsulations([0, 11, 13, 19, 25, 30, 38]);
  return combine(insulations, [carpet, hardwood, tile]).map(([insulation, covering]) =>
    defineAssembly(
      {
        number: `${prefix}-${insulation.code}-${covering.code}`,
        category: 'floor',
        family,
        group: envelopeFamilyLabels[family],
        name: `Floor over ${label}, ${insulation.label}`,
        description: `${envelopeFamilyLabels[family]}, wood joists, ${insulation.label}, ${covering.label}`,
        insulationRValue: insulation.cavityR,
        isCommon: covering === carpet && [0, 19].includes(insulation.cavityR),
      },
      {
        series: ['film_inside_down', ...covering.layers, 'plywood_0.75', filmBelow],
        framing: createJoistFraming(insulation.cavityR),
      },
    ),
  );
}

function defineConcreteFloors(): Definition[] {
  return combine(listInsulations([0], [0, 5, 10, 20]), [carpet, tile]).map(
    ([{ foamR, label }, covering]) =>
      defineAssembly(
        {
          number: `F20B-${foamR}-${covering.code}`,
          category: 'floor',
          family: 'floorOverGarage',
          group: envelopeFamilyLabels.floorOverGarage,
          name: `Concrete floor over garage, ${label}`,
          description: `Floor over garage, 6 in. concrete, ${label}, ${covering.label}`,
          insulationRValue: foamR,
        },
        {
          series: [
            'film_inside_down',
            ...covering.layers,
            createLayer('concrete', 6),
            foamR,
            'film_inside_down',
          ],
        },
      ),
  );
}

export function defineFloors(): Definition[] {
  return [
    ...defineSlabs(),
    ...defineBasementFloors(),
    ...spacesBelow.flatMap(defineWoodFloors),
    ...defineConcreteFloors(),
  ];
}
