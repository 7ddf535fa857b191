import { getConstruction } from '../catalog/constructions';
import { createEnvelopeType } from '../catalog/typeFactories';
import { setSurfaceArea, setSurfaceDimensions, setSurfaceType } from './surfaceEdits';

const createType = (number: string) => createEnvelopeType(number, getConstruction(number));
const frameWall = createType('W12A-13-V');
const brickWall = createType('W12A-11-B');
const garageWall = createType('W12P-11');
const basementWall = createType('W15-0+10-C');
const slab = createType('F22A-0-M');
const crawlspaceFloor = createType('F19A-19-C');
const ceiling = createType('C16A-19-24');

describe('setSurfaceType', () => {
  it('starts a garage wall next to the garage', () => {
    expect(setSurfaceType({}, undefined, garageWall).adjacentSpace).toBe('garage');
  });

  it('starts a ceiling horizontal', () => {
    expect(setSurfaceType({}, undefined, ceiling).orientation).toBe('horizontal');
  });

  it('keeps the details between two types of the same kind', () => {
    const surface = setSurfaceType({ adjacentSpace: 'unconditioned' }, frameWall, brickWall);
    expect(surface.adjacentSpace).toBe('unconditioned');
  });

  it.each([
    ['depthBelowGradeFt', 5, basementWall, frameWall],
    ['adjacentSpace', 'garage', garageWall, frameWall],
    ['adjacentSpace', 'ventedCrawlspace', crawlspaceFloor, slab],
    ['crawlspaceWallUFactor', 0.1, crawlspaceFloor, slab],
    ['exposedPerimeterFt', 40, slab, crawlspaceFloor],
    ['isRadiantFloor', true, slab, ceiling],
    ['orientation', 'horizontal', ceiling, frameWall],
  ] as const)('drops the stale %s %s', (field, value, previousType, type) => {
    expect(setSurfaceType({ [field]: value }, previousType, type)[field]).toBeUndefined();
  });
});

it('takes the area and the wall height from length × height', () => {
  expect(setSurfaceDimensions({}, { lengthFt: 12.5, heightFt: 4 }, true)).toMatchObject({
    grossAreaFt2: 50,
    wallHeightFt: 4,
  });
});

it('drops length and height when an area is typed', () => {
  expect(setSurfaceArea({ lengthFt: 10, heightFt: 8 }, 60)).toEqual({ grossAreaFt2: 60 });
});
