import type { RoofFinish } from '../../../src/domain/envelopeType';
import { createLayer, type Framing, type Layer } from './assembly';
import {
  combine,
  defineAssembly,
  type Definition,
  listInsulations,
  lumberDepthsIn,
  selectJoistSize,
  sprayFoams,
} from './definition';

interface Covering {
  code: string;
  label: string;
  materialId: string;
  roofMaterial: RoofFinish['material'];
}

const shingles: Covering = {
  code: 'A',
  label: 'asphalt shingles',
  materialId: 'roof_asphalt_shingle',
  roofMaterial: 'asphaltShingle',
};
const shakes: Covering = {
  code: 'W',
  label: 'wood shakes',
  materialId: 'roof_wood_shingle',
  roofMaterial: 'woodShake',
};
const tile: Covering = {
  code: 'T',
  label: 'clay or concrete tile',
  materialId: 'roof_concrete_tile',
  roofMaterial: 'tileOrConcrete',
};
const metal: Covering = {
  code: 'M',
  label: 'metal roofing',
  materialId: 'roof_metal',
  roofMaterial: 'metalOrMembrane',
};
const builtUp: Covering = {
  code: 'B',
  label: 'built-up or membrane roofing',
  materialId: 'roof_built_up',
  roofMaterial: 'metalOrMembrane',
};

const slopedFilms: Layer[] = ['film_inside_slope_up', 'film_outside_winter'];
const flatFilms: Layer[] = ['film_inside_up', 'film_outside_winter'];
const drywallAndDeck: Layer[] = ['gypsum_0.5', 'plywood_0.5'];
const deckInsulations = listInsulations([0], [0, 5, 10, 15, 20, 30]);

function getRoofFields({
  roofMaterial,
}: Covering): Pick<Definition, 'category' | 'family' | 'roofMaterial'> {
  return { category: 'roof', family: 'roof', roofMaterial };
}

function createRafterFraming(size: string, cavityLayer: Layer): Framing {
  return {
    fractionId: 'framing_roof_16',
    framingPath: [`lumber_${size}`],
    cavityPath: [cavityLayer],
  };
}

function createBattFraming(cavityR: number): Framing {
  return createRafterFraming(selectJoistSize(cavityR), cavityR === 0 ? 'air_deep' : cavityR);
}

function defineCathedralRoofs(): Definition[] {
  const insulations = listInsulations([0, 11, 13, 19, 21, 30, 38], [0, 10, 20]);
  return combine(insulations, [shingles, metal, tile, shakes]).map(([insulation, covering]) =>
    defineAssembly(
      {
        ...getRoofFields(covering),
        number: `R18A-${insulation.code}-${covering.code}`,
        group: 'Cathedral ceiling',
        name: `Cathedral roof, ${insulation.label}`,
        description: `Cathedral ceiling, ${selectJoistSize(insulation.cavityR)} rafters, ${insulation.label}, ${covering.label}`,
        insulationRValue: insulation.totalR,
        isCommon: covering === shingles && insulation.foamR === 0 && insulation.cavityR > 0,
      },
      {
        series: [...slopedFilms, ...drywallAndDeck, insulation.foamR, covering.materialId],
        framing: createBattFraming(insulation.cavityR),
      },
    ),
  );
}

function defineSprayFoamRoofs(): Definition[] {
  return combine(sprayFoams, ['2x6', '2x8', '2x10'] as const).map(([foam, size]) =>
    defineAssembly(
      {
        ...getRoofFields(shingles),
        number: `R18C-${foam.code}${size.slice(2)}`,
        group: 'Spray foam',
        name: `Roof, ${size} ${foam.label}`,
        description: `${size} rafters filled with ${foam.label}, ${shingles.label}`,
      },
      {
        series: [...slopedFilms, ...drywallAndDeck, shingles.materialId],
        framing: createRafterFraming(size, createLayer(foam.materialId, lumberDepthsIn[size])),
      },
    ),
  );
}

function defineFlatJoistRoofs(): Definition[] {
  return listInsulations([0, 11, 19, 30, 38], [0, 10, 20]).map((insulation) =>
    defineAssembly(
      {
        ...getRoofFields(builtUp),
        number: `R18B-${insulation.code}`,
        group: 'Flat wood roof',
        name: `Flat roof, ${insulation.label}`,
        description: `Flat roof, ${selectJoistSize(insulation.cavityR)} joists, ${insulation.label}, ${builtUp.label}`,
        insulationRValue: insulation.totalR,
      },
      {
        series: [...flatFilms, ...drywallAndDeck, insulation.foamR, builtUp.materialId],
        framing: createBattFraming(insulation.cavityR),
      },
    ),
  );
}

function defineExposedDeckRoofs(): Definition[] {
  return combine(deckInsulations, [shingles, builtUp]).map(([{ foamR, label }, covering]) =>
    defineAssembly(
      {
        ...getRoofFields(covering),
        number: `R17A-${foamR}-${covering.code}`,
        group: 'Exposed beams',
        name: `Exposed-beam roof, ${label}`,
        description: `1-1/2 in. wood deck on exposed beams, ${label}, ${covering.label}`,
        insulationRValue: foamR,
      },
      { series: [...flatFilms, createLayer('softwood', 1.5), foamR, covering.materialId] },
    ),
  );
}

function defineConcreteRoofs(): Definition[] {
  return deckInsulations.map(({ foamR, label }) =>
    defineAssembly(
      {
        ...getRoofFields(builtUp),
        number: `R17B-${foamR}`,
        group: 'Flat concrete roof',
        name: `Concrete roof, ${label}`,
        description: `Flat roof, 6 in. concrete, ${label}, ${builtUp.label}`,
        insulationRValue: foamR,
      },
      { series: [...flatFilms, createLayer('concrete', 6), foamR, builtUp.materialId] },
    ),
  );
}

function definePanelRoofs(): Definition[] {
  return [22, 28, 33, 36, 44, 55].map((coreR) =>
    defineAssembly(
      {
        ...getRoofFields(shingles),
        number: `R18D-${coreR}`,
        group: 'Insulated panel (SIP)',
        name: `SIP roof, R-${coreR}`,
        description: `Structural insulated panel roof, R-${coreR} core, ${shingles.label}`,
        insulationRValue: coreR,
      },
      { series: [...slopedFilms, 'gypsum_0.5', `sip_roof_r${coreR}_lumber`, shingles.materialId] },
    ),
  );
}

export function defineRoofs(): Definition[] {
  return [
    ...defineCathedralRoofs(),
    ...defineSprayFoamRoofs(),
    ...defineFlatJoistRoofs(),
    ...defineExposedDeckRoofs(),
    ...defineConcreteRoofs(),
    ...definePanelRoofs(),
  ];
}
