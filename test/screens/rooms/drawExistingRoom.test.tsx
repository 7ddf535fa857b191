import { screen } from '@testing-library/react-native';

import { createHouse } from '../../support/createHouse';
import { enterText, pressControl } from '../../support/renderApp';
import { renderRoom } from '../../support/renderRoom';

/** The house's first room has a 160 ft² south wall with two windows, added by hand. */
async function drawRoomAndExposeSouthSide() {
  const loadProject = await renderRoom(createHouse(1));
  await pressControl('Draw from length and width');
  await enterText('Length', '22');
  await enterText('Width', '16');
  await pressControl('Draw');
  await pressControl(/^South side/);
  return async () => {
    const [room] = (await loadProject()).rooms;
    return room.surfaces.filter((surface) => surface.orientation === 'S');
  };
}

it('replaces a wall added by hand, and keeps its type and openings', async () => {
  const loadSouthWalls = await drawRoomAndExposeSouthSide();
  await pressControl('Replace it');
  expect(await loadSouthWalls()).toMatchObject([
    { grossAreaFt2: 176, envelopeTypeId: 'wall', openings: [{ areaFt2: 15 }, { areaFt2: 15 }] },
  ]);
});

it('keeps both walls when asked to', async () => {
  const loadSouthWalls = await drawRoomAndExposeSouthSide();
  await pressControl('Keep both');
  expect(await loadSouthWalls()).toMatchObject([{ grossAreaFt2: 176 }, { grossAreaFt2: 160 }]);
});

it('adds no second wall when the question is cancelled', async () => {
  const loadSouthWalls = await drawRoomAndExposeSouthSide();
  await pressControl('Cancel');
  expect(await loadSouthWalls()).toMatchObject([{ grossAreaFt2: 160 }]);
});

it('does not draw the room while a dimension holds invalid text', async () => {
  await renderRoom(createHouse(1));
  await pressControl('Draw from length and width');
  await enterText('Length', '14');
  await enterText('Width', '12');
  await enterText('Length', '16..5');
  await pressControl('Draw');
  expect(screen.queryByLabelText(/^South side/)).toBeNull();
});
