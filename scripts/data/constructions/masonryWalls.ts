import type { EnvelopeFamily } from '../../../src/domain/envelopeType';
import { createLayer, type Framing, type Layer } from './assembly';
import { combine, defineAssembly, type Definition, type Variant } from './definition';
import { brickVeneer, createStudFraming, stucco, wallFilms } from './wallLayers';

const MM_PER_INCH = 25.4;

/** The inside finish of a masonry wall. */
interface Lining extends Variant {
  rValue: number;
  framing?: Framing;
}

interface Masonry {
  prefix: string;
  /** The last part of the construction number. */
  code: string;
  group: string;
  label: string;
  family: EnvelopeFamily;
  layers: Layer[];
}

function createBoardLining(rValue: number): Lining {
  return {
    code: `0+${rValue}`,
    label: `R-${rValue} foam board`,
    layers: [rValue, 'gypsum_0.5'],
    rValue,
  };
}

function createStudLining(rValue: number): Lining {
  const framing = createStudFraming(rValue, 'framing_studs_only_16');
  return {
    code: `${rValue}`,
    label: `R-${rValue} stud wall`,
    layers: ['gypsum_0.5'],
    rValue,
    framing,
  };
}

const linings: Lining[] = [
  { code: '0', label: 'no insulation', layers: [], rValue: 0 },
  {
    code: '0F',
    label: 'furred drywall, no insulation',
    layers: ['air_wall_0.75', 'gypsum_0.5'],
    rValue: 0,
  },
  createBoardLining(5),
  createBoardLining(10),
  createStudLining(13),
  createStudLining(19),
];

const hollowBlock: Variant = { code: 'H', label: '8 in. hollow block', layers: ['block_8_hollow'] };
const perliteBlock: Variant = {
  code: 'P',
  label: '8 in. perlite-filled block',
  layers: [createLayer('block_perlite', 8)],
};
const concrete: Variant = {
  code: 'C',
  label: '8 in. poured concrete',
  layers: [createLayer('concrete', 8)],
};
const stone: Variant = { code: 'S', label: '18 in. stone', layers: [createLayer('stone', 18)] };
const clayTile: Variant = { code: 'T', label: '8 in. clay tile', layers: ['clay_tile_8'] };

const basementWall = { prefix: 'W15', group: 'Basement wall' };
const basementMasonry: Masonry[] = [
  { ...basementWall, ...concrete, family: 'basementConcrete' },
  { ...basementWall, ...hollowBlock, family: 'basementBlockOpenCore' },
  { ...basementWall, ...perliteBlock, family: 'basementBlockFilledCore' },
  { ...basementWall, ...stone, family: 'basementConcrete' },
];

const aboveGradeMasonry: Masonry[] = [
  ...combine([hollowBlock, perliteBlock], [stucco, brickVeneer]).map(
    ([block, cladding]): Masonry => ({
      prefix: 'W13A',
      code: `${block.code}${cladding.code}`,
      group: 'Concrete block',
      label: `${block.label} with ${cladding.label}`,
      family: 'concreteBlock',
      layers: [...block.layers, ...cladding.layers],
    }),
  ),
  ...[8, 12, 16].map((thicknessIn): Masonry => ({
    prefix: 'W13B',
    code: `${thicknessIn}`,
    group: 'Solid brick',
    label: `${thicknessIn} in. solid brick`,
    family: 'solidMasonry',
    layers: [createLayer('brick', thicknessIn)],
  })),
  ...[concrete, stone, clayTile].map((material): Masonry => ({
    ...material,
    prefix: 'W13C',
    group: 'Concrete, stone or tile',
    family: 'solidMasonry',
  })),
];

function defineLinedWall([masonry, lining]: [Masonry, Lining]): Definition {
  const isBasementWall = masonry.prefix === basementWall.prefix;
  const summary = `${masonry.label}, ${lining.label}`;
  return defineAssembly(
    {
      number: `${masonry.prefix}-${lining.code}-${masonry.code}`,
      category: 'wall',
      family: masonry.family,
      group: masonry.group,
      name: isBasementWall ? `Basement wall, ${lining.label}` : summary,
      description: isBasementWall ? `Basement wall, ${summary}` : `Masonry wall, ${summary}`,
      insulationRValue: lining.rValue,
    },
    { series: [...wallFilms, ...masonry.layers, ...lining.layers], framing: lining.framing },
  );
}

function createMetricLayer(materialId: string, thicknessMm: number): Layer {
  return createLayer(materialId, thicknessMm / MM_PER_INCH);
}

const europeanWall = {
  category: 'wall',
  family: 'solidMasonry',
  group: 'European masonry',
} as const;

function defineCavityWalls(): Definition[] {
  const innerLeaves: Variant[] = [
    { code: 'B', label: 'brick', layers: [createMetricLayer('brick', 100)] },
    { code: 'D', label: 'dense block', layers: [createMetricLayer('block_solid', 100)] },
    { code: 'A', label: 'aerated block', layers: [createMetricLayer('aac_600', 100)] },
  ];
  const fills: Variant[] = [
    { code: '0', label: 'no insulation', layers: ['air_wall_1.5'] },
    ...[50, 75, 100, 150].map((thicknessMm) => ({
      code: `${thicknessMm}`,
      label: `${thicknessMm} mm mineral wool`,
      layers: [createMetricLayer('mineral_wool_040', thicknessMm)],
    })),
  ];
  const outerLeaf = createMetricLayer('brick', 105);
  return combine(innerLeaves, fills).map(([leaf, fill]) =>
    defineAssembly(
      {
        ...europeanWall,
        number: `W13E-${fill.code}-${leaf.code}`,
        name: `Cavity wall, ${fill.label}`,
        description: `Cavity wall, 105 mm brick outside, ${fill.label}, 100 mm ${leaf.label} inside`,
      },
      { series: [...wallFilms, outerLeaf, ...fill.layers, ...leaf.layers, 'plaster_0.5'] },
    ),
  );
}

function defineRenderedWalls(): Definition[] {
  const cores: Variant[] = [
    { code: 'B', label: '220 mm brick', layers: [createMetricLayer('brick', 220)] },
    {
      code: 'L',
      label: '175 mm sand-lime brick',
      layers: [createMetricLayer('sand_lime_brick', 175)],
    },
  ];
  return combine(cores, [50, 100, 150]).map(([core, foamMm]) =>
    defineAssembly(
      {
        ...europeanWall,
        number: `W13F-${foamMm}-${core.code}`,
        name: `Rendered wall, ${foamMm} mm EPS`,
        description: `Rendered solid wall, ${core.label}, ${foamMm} mm EPS foam outside`,
      },
      {
        series: [
          ...wallFilms,
          'stucco_0.375',
          createMetricLayer('eps', foamMm),
          ...core.layers,
          'plaster_0.5',
        ],
      },
    ),
  );
}

export function defineMasonryWalls(): Definition[] {
  return [
    ...combine(aboveGradeMasonry, linings).map(defineLinedWall),
    ...combine(basementMasonry, [...linings, createBoardLining(15)]).map(defineLinedWall),
    ...defineCavityWalls(),
    ...defineRenderedWalls(),
  ];
}
