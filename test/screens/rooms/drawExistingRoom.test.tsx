import { screen } from '@testing-library/react-native';

import type { Surface } from '../../../src/domain/room';
import { updateSurface } from '../../../src/domain/roomEdits';
import { createHouse } from '../../support/createHouse';
import { enterText, pressControl } from '../../support/renderApp';
import { renderRoom } from '../../support/renderRoom';

/** The house's first room has a 160 ft² south wall with two windows, added by hand. */
async function drawRoomAndExposeSouthSide(wallDetails: Partial<Surface> = {}) {
  const path = { roomId: 'room-1', surfaceId: 'room-1-wall-1' };
  const house = updateSurface(createHouse(1), path, (wall) => ({ ...wall, ...wallDetails }));
  const loadProject = await renderRoom(house);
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

it('says that replacing changes only the area of a garage wall', async () => {
  await drawRoomAndExposeSouthSide({ adjacentSpace: 'garage' });
  expect(screen.getByLabelText(/: from .* to /).props['aria-label']).toBe(
    'Gross area: from 160 ft² to 176 ft²',
  );
});

it('says when the diagram cannot keep what is on the other side', async () => {
  await drawRoomAndExposeSouthSide({ adjacentSpace: 'unconditioned' });
  expect(screen.getByText('Unconditioned space → Outdoors')).toBeTruthy();
});

it('says that replacing a slab with a floor over the garage changes its type', async () => {
  await drawRoomAndExposeSouthSide();
  await pressControl('Cancel');
  await pressControl(/^Below: /);
  await pressControl(/^Garage,/);
  expect(screen.getByLabelText(/^Type: from Slab, R-10 edge to /)).toBeTruthy();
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
