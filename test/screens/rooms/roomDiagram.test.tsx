import { screen } from '@testing-library/react-native';

import { defaultSettings } from '../../../src/domain/settings';
import {
  createDrawnHouse,
  createDrawnHouseWithWindow,
  getDen,
  getDenSurface,
} from '../../support/drawnHouse';
import { enterText, getInput, pressControl, resizeWindow } from '../../support/renderApp';
import { renderRoom } from '../../support/renderRoom';

it.each(['phone', 'tablet'] as const)('adds two windows in three taps on a %s', async (size) => {
  const loadProject = await renderRoom(createDrawnHouse(), { size });
  await pressControl('East side: Inside wall');
  await pressControl('Add 3′ × 4′ window');
  await pressControl('Add 3′ × 4′ window');
  expect(screen.getByLabelText('East side: Outside, 12′, 2 openings')).toBeTruthy();
  expect(getDenSurface(await loadProject(), 'right').openings).toMatchObject([
    { areaFt2: 12, count: 2 },
  ]);
});

it('offers a new trade size for the next tap', async () => {
  await renderRoom(createDrawnHouseWithWindow());
  await pressControl(/^South side/);
  await pressControl('Other opening');
  await enterText('Size', '2846');
  await pressControl('Save');
  expect(screen.getByLabelText('Add 2′ 8″ × 4′ 6″ window')).toBeTruthy();
});

it('says by how much a typed opening exceeds its wall', async () => {
  await renderRoom(createDrawnHouseWithWindow());
  await pressControl(/^South side/);
  await pressControl('Other opening');
  await enterText('Area of one', '140');
  expect(screen.getByText('11 ft² over')).toBeTruthy();
});

it('refuses a tapped size that does not fit', async () => {
  await renderRoom(createDrawnHouse({ widthFt: 1 }));
  await pressControl(/^East side/);
  await pressControl('Add 3′ × 5′ window');
  expect(screen.getByText('Openings exceed wall area')).toBeTruthy();
});

it('refuses a length that is too short for the openings, and stores no prefix of it', async () => {
  const loadProject = await renderRoom(createDrawnHouseWithWindow());
  await enterText('Length', '20"');
  expect(screen.getByText('Openings exceed wall area')).toBeTruthy();
  expect(getDen(await loadProject()).layout?.lengthFt).toBe(18);
});

it('undoes a resize in one step', async () => {
  await renderRoom(createDrawnHouseWithWindow());
  await enterText('Length', '24.5');
  await pressControl('Undo');
  expect(getInput('Length').props.value).toBe('18');
});

describe('making a wall with openings an inside wall', () => {
  async function requestInsideWall() {
    const loadProject = await renderRoom(createDrawnHouseWithWindow());
    await pressControl(/^South side/);
    await pressControl('Inside');
    return loadProject;
  }

  it('keeps the openings when the user cancels', async () => {
    const loadProject = await requestInsideWall();
    expect(screen.getByText('Its 1 opening will be removed too.')).toBeTruthy();
    await pressControl('Cancel');
    expect(getDenSurface(await loadProject(), 'bottom').openings).toHaveLength(1);
  });

  it('removes the wall when the user confirms', async () => {
    await requestInsideWall();
    await pressControl('Remove');
    expect(screen.getByLabelText('South side: Inside wall')).toBeTruthy();
  });
});

it('exposes a part of a side', async () => {
  const loadProject = await renderRoom(createDrawnHouseWithWindow());
  await pressControl(/^South side/);
  await pressControl(/^Partly exposed/);
  await enterText('Exposed length', '10');
  expect(getDenSurface(await loadProject(), 'bottom').grossAreaFt2).toBe(80);
});

it('refuses an exposed length beyond the side', async () => {
  await renderRoom(createDrawnHouseWithWindow());
  await pressControl(/^South side/);
  await pressControl(/^Partly exposed/);
  await enterText('Exposed length', '19');
  expect(screen.getByText('Enter a length of at most 18 ft')).toBeTruthy();
});

it('puts a tapped side of a basement below grade, at the typed depth', async () => {
  const loadProject = await renderRoom(createDrawnHouse({ below: 'basementFloor' }));
  await pressControl(/^North side/);
  await enterText('Depth below grade', '5');
  const project = await loadProject();
  expect(getDenSurface(project, 'top').depthBelowGradeFt).toBe(5);
  expect(getDen(project).floorDepthBelowGradeFt).toBe(5);
});

it('marks the depth of a basement wall as assumed until it is confirmed', async () => {
  const loadProject = await renderRoom(createDrawnHouse({ below: 'basementFloor' }));
  await pressControl(/^North side/);
  await pressControl('Confirm the depth');
  expect(screen.queryByLabelText('Confirm the depth')).toBeNull();
  expect(getDenSurface(await loadProject(), 'top').isAssumed).toBeUndefined();
});

it('asks for the depth of a basement room that has no walls', async () => {
  const loadProject = await renderRoom(createDrawnHouse({ below: 'basementFloor' }));
  await pressControl(/^Select Floor/);
  await enterText('Floor depth below grade', '6');
  expect(getDen(await loadProject()).floorDepthBelowGradeFt).toBe(6);
});

it('says that the walls go below grade with the floor', async () => {
  await renderRoom(createDrawnHouseWithWindow());
  await pressControl(/^Below: /);
  await pressControl(/^Basement floor,/);
  expect(screen.getByText('1 wall changed to Below grade')).toBeTruthy();
});

it('changes what is below', async () => {
  const loadProject = await renderRoom(createDrawnHouse());
  await pressControl(/^Below: /);
  await pressControl(/^Garage,/);
  expect(getDenSurface(await loadProject(), 'below').adjacentSpace).toBe('garage');
});

it('turns the room from its north arrow', async () => {
  await renderRoom(createDrawnHouseWithWindow());
  await pressControl(/^Turn the room/);
  await pressControl('East');
  expect(screen.getByLabelText(/^West side: Outside/)).toBeTruthy();
});

it('keeps the selected wall when the device rotates', async () => {
  await renderRoom(createDrawnHouseWithWindow(), { size: 'tablet' });
  await pressControl(/^South side/);
  await resizeWindow('tabletPortrait');
  expect(screen.getByLabelText(/^Edit South wall/)).toBeTruthy();
});

it('shows meters in SI', async () => {
  await renderRoom(createDrawnHouseWithWindow(), { settings: { ...defaultSettings, units: 'SI' } });
  expect(screen.getByText('S · Outside · 5.49 m')).toBeTruthy();
});
