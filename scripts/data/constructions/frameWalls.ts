import { createLayer, type Layer } from './assembly';
import {
  capitalize,
  combine,
  defineAssembly,
  type Definition,
  type Insulation,
  listInsulations,
  lumberDepthsIn,
  sprayFoams,
  type Variant,
} from './definition';
import {
  brickVeneer,
  createStudFraming,
  describeCladding,
  selectStudSize,
  stucco,
  vinylSiding,
  wallFilms,
  woodSiding,
} from './wallLayers';

const sheathedWall: Layer[] = [...wallFilms, 'gypsum_0.5', 'plywood_0.5'];
const allCladdings = [vinylSiding, brickVeneer, woodSiding, stucco];
const newerCladdings = [vinylSiding, brickVeneer];
const studCavityRValues = [0, 11, 13, 15, 19, 21];

function getWoodWallFields(cladding: Variant): Pick<Definition, 'category' | 'family'> {
  return {
    category: 'wall',
    family: cladding === brickVeneer ? 'woodFrameBrickVeneer' : 'woodFrame',
  };
}

interface StudWallSeries {
  prefix: string;
  group: string;
  spacingIn: number;
  fractionId: string;
  insulations: Insulation[];
  claddings: Variant[];
}

const studWallSeries: StudWallSeries[] = [
  {
    prefix: 'W12A',
    group: '2x4 wood frame',
    spacingIn: 16,
    fractionId: 'framing_wall_16',
    insulations: listInsulations([13, 11, 0, 15, 7], [0, 3, 5, 10]),
    claddings: allCladdings,
  },
  {
    prefix: 'W12B',
    group: '2x6 wood frame',
    spacingIn: 16,
    fractionId: 'framing_wall_16',
    insulations: listInsulations([19, 21], [0, 3, 5, 10, 15]),
    claddings: allCladdings,
  },
  {
    prefix: 'W12C',
    group: '2x6 advanced framing',
    spacingIn: 24,
    fractionId: 'framing_wall_advanced',
    insulations: listInsulations([19, 21], [0, 5, 10]),
    claddings: newerCladdings,
  },
];

function defineStudWalls(series: StudWallSeries): Definition[] {
  const { prefix, group, spacingIn, fractionId } = series;
  return combine(series.insulations, series.claddings).map(([insulation, cladding]) =>
    defineAssembly(
      {
        ...getWoodWallFields(cladding),
        number: `${prefix}-${insulation.code}-${cladding.code}`,
        group,
        name: `${capitalize(cladding.label)}, ${insulation.label}`,
        description: `${group}, ${insulation.label}, ${describeCladding(cladding)}, studs ${spacingIn} in. o.c.`,
        insulationRValue: insulation.totalR,
        isCommon: spacingIn === 16 && insulation.foamR === 0,
      },
      {
        series: [...sheathedWall, insulation.foamR, ...cladding.layers],
        framing: createStudFraming(insulation.cavityR, fractionId),
      },
    ),
  );
}

function definePlasterWalls(): Definition[] {
  const fills = [
    { code: '0', label: 'no insulation', layers: ['air_wall_3.5'], rValue: 0 },
    {
      code: '11',
      label: 'R-11 blown cellulose',
      layers: [createLayer('cellulose', 3.5)],
      rValue: 11,
    },
  ];
  const claddings: Variant[] = [
    { code: 'W', label: 'clapboard', layers: ['siding_wood_0.5'] },
    { code: 'H', label: 'wood shingles', layers: ['siding_wood_shingle'] },
    { code: 'A', label: 'asbestos-cement shingles', layers: ['siding_asbestos_cement'] },
    stucco,
    brickVeneer,
  ];
  const boardsAndPlaster = ['plaster_lath_0.75', createLayer('softwood', 0.75), 'building_paper'];
  return combine(fills, claddings).map(([fill, cladding]) =>
    defineAssembly(
      {
        ...getWoodWallFields(cladding),
        number: `W12D-${fill.code}-${cladding.code}`,
        group: 'Pre-1950 wood frame',
        name: `${capitalize(cladding.label)} and plaster, ${fill.label}`,
        description: `2x4 wood frame, lath and plaster, ${fill.label}, board sheathing, ${cladding.label}`,
        insulationRValue: fill.rValue,
      },
      {
        series: [...wallFilms, ...boardsAndPlaster, ...cladding.layers],
        framing: {
          fractionId: 'framing_wall_16',
          framingPath: ['lumber_2x4'],
          cavityPath: fill.layers,
        },
      },
    ),
  );
}

function defineSprayFoamWalls(): Definition[] {
  const cavities = combine(sprayFoams, ['2x4', '2x6'] as const);
  return combine(cavities, newerCladdings).map(([[foam, studSize], cladding]) =>
    defineAssembly(
      {
        ...getWoodWallFields(cladding),
        number: `W12E-${foam.code}${studSize.slice(2)}-${cladding.code}`,
        group: 'Spray foam',
        name: `${capitalize(cladding.label)}, ${studSize} ${foam.label}`,
        description: `${studSize} wood frame, filled with ${foam.label}, ${describeCladding(cladding)}`,
      },
      {
        series: [...sheathedWall, ...cladding.layers],
        framing: {
          fractionId: 'framing_wall_16',
          framingPath: [`lumber_${studSize}`],
          cavityPath: [createLayer(foam.materialId, lumberDepthsIn[studSize])],
        },
      },
    ),
  );
}

/** These use a published whole-wall R-value, because parallel paths overrate them by 15%. */
function defineDoubleStudWalls(): Definition[] {
  return combine([33, 39, 45], newerCladdings).map(([rValue, cladding]) =>
    defineAssembly(
      {
        ...getWoodWallFields(cladding),
        number: `W12F-${rValue}-${cladding.code}`,
        group: 'Double stud',
        name: `Double stud, ${cladding.label}, R-${rValue}`,
        description: `Double-stud wood frame, R-${rValue}, ${describeCladding(cladding)}`,
        insulationRValue: rValue,
      },
      { series: [`assembly_double_stud_r${rValue}`, ...cladding.layers] },
    ),
  );
}

/** Steel studs and their cavity are one series layer, at a published effective R-value. */
function defineSteelWalls(): Definition[] {
  const insulations = listInsulations(studCavityRValues, [0, 5, 10]);
  return combine(insulations, [16, 24]).map(([insulation, spacingIn]) => {
    const studSize = selectStudSize(insulation.cavityR);
    const studLayer = `steel_wall_${studSize}_${spacingIn}_r${insulation.cavityR}`;
    return defineAssembly(
      {
        number: `W12S-${insulation.code}-${spacingIn}`,
        category: 'wall',
        family: 'steelFrame',
        group: 'Steel stud',
        name: `Steel stud, ${insulation.label}`,
        description: `${studSize} steel studs ${spacingIn} in. o.c., ${insulation.label}, stucco`,
        insulationRValue: insulation.totalR,
      },
      { series: [...sheathedWall, studLayer, insulation.foamR, ...stucco.layers] },
    );
  });
}

const shelteredFilms: Layer[] = ['film_inside_wall', 'film_inside_wall'];

function defineGarageWalls(): Definition[] {
  return listInsulations([0, 7, 11, 13, 15, 19, 21]).map(({ cavityR, code, label }) =>
    defineAssembly(
      {
        number: `W12P-${code}`,
        category: 'wall',
        family: 'garageWall',
        group: 'Wall to garage',
        name: `Garage wall, ${label}`,
        description: `Wall to garage, ${selectStudSize(cavityR)} studs, ${label}, drywall on both sides`,
        insulationRValue: cavityR,
      },
      {
        series: [...shelteredFilms, 'gypsum_0.5', 'gypsum_0.5'],
        framing: createStudFraming(cavityR, 'framing_wall_16'),
      },
    ),
  );
}

function defineKneeWalls(): Definition[] {
  return listInsulations(studCavityRValues, [0, 5, 10]).map((insulation) => {
    // An uninsulated knee wall is open to the attic.
    const backing = insulation.cavityR > 0 ? ['plywood_0.5'] : [];
    return defineAssembly(
      {
        number: `W12K-${insulation.code}`,
        category: 'wall',
        family: 'kneeWall',
        group: 'Attic knee wall',
        name: `Knee wall, ${insulation.label}`,
        description: `Attic knee wall, ${selectStudSize(insulation.cavityR)} studs, ${insulation.label}`,
        insulationRValue: insulation.totalR,
      },
      {
        series: [...shelteredFilms, 'gypsum_0.5', ...backing, insulation.foamR],
        framing: createStudFraming(insulation.cavityR, 'framing_studs_only_16'),
      },
    );
  });
}

export function defineFrameWalls(): Definition[] {
  return [
    ...studWallSeries.flatMap(defineStudWalls),
    ...defineGarageWalls(),
    ...defineKneeWalls(),
    ...definePlasterWalls(),
    ...defineSprayFoamWalls(),
    ...defineDoubleStudWalls(),
    ...defineSteelWalls(),
  ];
}
