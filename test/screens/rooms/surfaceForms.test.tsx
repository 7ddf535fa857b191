import { screen } from '@testing-library/react-native';

import { getConstruction } from '../../../src/catalog/constructions';
import { createEnvelopeType, createGlazingType } from '../../../src/catalog/typeFactories';
import type { Project } from '../../../src/domain/project';
import type { Surface } from '../../../src/domain/room';
import { createHouse } from '../../support/createHouse';
import { enterText, pressControl } from '../../support/renderApp';
import { renderRoom } from '../../support/renderRoom';
import { chooseType } from '../../support/roomEntry';

const wall: Surface = {
  id: 'north',
  envelopeTypeId: 'wall',
  orientation: 'N',
  grossAreaFt2: 100,
  openings: [{ id: 'picture', typeId: 'window', areaFt2: 60, count: 1 }],
};

function createProject(surfaces: Surface[] = []): Project {
  const house = createHouse(0);
  return {
    ...house,
    envelopeTypes: [
      ...house.envelopeTypes,
      { ...createEnvelopeType('cellar', getConstruction('W15-0+10-C')), name: 'Cellar wall' },
      { ...createEnvelopeType('crawl', getConstruction('F19A-19-C')), name: 'Crawl floor' },
    ],
    glazingTypes: [
      ...house.glazingTypes,
      { ...createGlazingType('skylight', getConstruction('S8A-2C-V')), name: 'Dome' },
    ],
    rooms: [{ id: 'room', name: 'Study', floorAreaFt2: 200, ceilingHeightFt: 8, surfaces }],
  };
}

async function renderNewSurface(typeName: string) {
  const loadProject = await renderRoom(createProject());
  await pressControl('Add surface');
  await chooseType(typeName);
  return async () => (await loadProject()).rooms[0];
}

async function renderSelectedSurface(surface: Surface) {
  const loadProject = await renderRoom(createProject([surface]));
  await pressControl(/^Select /);
  return async () => (await loadProject()).rooms[0]?.surfaces[0];
}

describe('a new surface', () => {
  it('takes its area from its length and the ceiling height', async () => {
    const loadRoom = await renderNewSurface('2×4 wall');
    await enterText('Length', `12'6"`);
    await pressControl('Southwest');
    await pressControl('Save');
    expect((await loadRoom())?.surfaces).toMatchObject([{ grossAreaFt2: 100, orientation: 'SW' }]);
  });

  it('asks for the edge of a slab', async () => {
    await renderNewSurface('Slab');
    await pressControl(/^Same as the room/);
    await pressControl('Save');
    expect(screen.getAllByText(/^Enter the exposed edge/)).not.toHaveLength(0);
  });

  it('stores the edge of a radiant slab', async () => {
    const loadRoom = await renderNewSurface('Slab');
    await enterText('Gross area', '200');
    await enterText('Exposed slab edge', '35');
    await pressControl('More detail: surface');
    await pressControl('Radiant floor');
    await pressControl('Save');
    expect((await loadRoom())?.surfaces).toMatchObject([
      { orientation: 'horizontal', exposedPerimeterFt: 35, isRadiantFloor: true },
    ]);
  });

  it('asks for the depth of a basement wall', async () => {
    await renderNewSurface('Cellar wall');
    await enterText('Gross area', '100');
    await pressControl('North');
    await pressControl('Save');
    expect(screen.getAllByText(/^Enter the depth below grade/)).not.toHaveLength(0);
  });

  it('sets the floor depth of its room from a basement wall', async () => {
    const loadRoom = await renderNewSurface('Cellar wall');
    await enterText('Gross area', '100');
    await pressControl('North');
    await enterText('Depth below grade', '5');
    await pressControl('More detail: surface');
    await enterText('Wall height', '9');
    await pressControl('Save');
    expect(await loadRoom()).toMatchObject({
      floorDepthBelowGradeFt: 5,
      surfaces: [{ depthBelowGradeFt: 5, wallHeightFt: 9 }],
    });
  });

  it('stores the walls of a crawlspace', async () => {
    const loadRoom = await renderNewSurface('Crawl floor');
    await enterText('Gross area', '200');
    await enterText('Crawlspace wall U-factor', 'R-10');
    await pressControl('Save');
    expect((await loadRoom())?.surfaces).toMatchObject([
      { adjacentSpace: 'ventedCrawlspace', crawlspaceWallUFactor: 0.1 },
    ]);
  });
});

describe('a stored surface', () => {
  it('does not shrink below its openings', async () => {
    const loadSurface = await renderSelectedSurface(wall);
    await pressControl(/^Edit North wall/);
    await enterText('Gross area', '60');
    expect(screen.getByText('Openings exceed wall area')).toBeTruthy();
    expect((await loadSurface())?.grossAreaFt2).toBe(100);
  });

  it('stores its adjacent space', async () => {
    const loadSurface = await renderSelectedSurface(wall);
    await pressControl(/^Edit North wall/);
    await pressControl(/^On the other side/);
    await pressControl(/^Garage,/);
    expect((await loadSurface())?.adjacentSpace).toBe('garage');
  });

  it('asks for its depth when it becomes a basement wall', async () => {
    await renderSelectedSurface(wall);
    await pressControl(/^Edit North wall/);
    await pressControl(/^Type: /);
    await pressControl(/^Cellar wall/);
    expect(screen.getByText('Needs an answer')).toBeTruthy();
  });

  it('is assumed until it is confirmed', async () => {
    await renderSelectedSurface({ ...wall, isAssumed: true });
    expect(screen.getByText('Assumed')).toBeTruthy();
    await pressControl('Confirm this surface');
    expect(screen.queryByText('Assumed')).toBeNull();
  });

  it('is deleted after a confirmation', async () => {
    const loadSurface = await renderSelectedSurface(wall);
    await pressControl(/^Edit North wall/);
    await pressControl('Delete');
    await pressControl('Delete');
    expect(await loadSurface()).toBeUndefined();
  });
});

describe('an opening', () => {
  it('is not stepped beyond its wall', async () => {
    const loadSurface = await renderSelectedSurface(wall);
    await pressControl(/^Edit opening/);
    await pressControl('Increase count');
    expect(screen.getByText('Openings exceed wall area')).toBeTruthy();
    expect((await loadSurface())?.openings[0]?.count).toBe(1);
  });

  it('offers inches for 36x60', async () => {
    const loadSurface = await renderSelectedSurface(wall);
    await pressControl(/^Edit opening/);
    await enterText('Size', '36x60');
    await pressControl(/^Use 36/);
    expect((await loadSurface())?.openings).toMatchObject([
      { widthFt: 3, heightFt: 5, areaFt2: 15 },
    ]);
  });

  it('is deleted after a confirmation', async () => {
    const loadSurface = await renderSelectedSurface(wall);
    await pressControl(/^Edit opening/);
    await pressControl('Delete');
    await pressControl('Delete');
    expect((await loadSurface())?.openings).toEqual([]);
  });

  it('stores the curb and shaft of a skylight', async () => {
    const loadSurface = await renderSelectedSurface({
      ...wall,
      envelopeTypeId: 'ceiling',
      orientation: 'horizontal',
      openings: [],
    });
    await pressControl('Add opening');
    await enterText('Area of one', '8');
    await pressControl(/^More detail: skylight/);
    await enterText('Curb area', '3.2');
    await enterText('Curb U-factor', '0.35');
    await enterText('Shaft area', '48');
    await enterText('Shaft U-factor', '0.05');
    await pressControl('Save');
    expect((await loadSurface())?.openings).toMatchObject([
      {
        typeId: 'skylight',
        curbAreaFt2: 3.2,
        curbUFactor: 0.35,
        shaftAreaFt2: 48,
        shaftUFactor: 0.05,
      },
    ]);
  });
});
