import { screen } from '@testing-library/react-native';

import { createHouse } from '../../support/createHouse';
import { createDrawnHouse } from '../../support/drawnHouse';
import { advanceTime, enterText, getInput, pressControl } from '../../support/renderApp';
import { renderRoom, renderRooms } from '../../support/renderRoom';
import { readFigure } from '../../support/results';
import { addAreaRoom } from '../../support/roomEntry';

describe('the list', () => {
  it('invites the first room', async () => {
    await renderRooms(createHouse(0));
    expect(screen.getByText('No rooms yet')).toBeTruthy();
  });

  it('renders only a part of 120 rooms', async () => {
    await renderRooms(createHouse(120), { size: 'tablet' });
    expect(screen.getByText('120 rooms · 20,480 ft²')).toBeTruthy();
    expect(screen.getAllByLabelText(/, heating /).length).toBeLessThan(40);
  });

  it('stores a new order', async () => {
    const loadProject = await renderRooms(createHouse(3));
    await pressControl('Reorder');
    await pressControl('Move Dining room up');
    expect((await loadProject()).rooms.map(({ id }) => id)).toEqual(['room-1', 'room-3', 'room-2']);
  });

  it('asks for one whole-house room in block mode', async () => {
    const loadProject = await renderRooms({ ...createHouse(0), mode: 'block' });
    await pressControl('Enter the whole house');
    await enterText('Floor area', '30x40');
    await pressControl('Save');
    expect((await loadProject()).rooms).toMatchObject([
      { name: 'Whole house', floorAreaFt2: 1200 },
    ]);
  });

  it('keeps and sums the rooms in block mode, and offers no further room', async () => {
    await renderRooms({ ...createHouse(2), mode: 'block' });
    expect(screen.getByText(/these 2 rooms are added together/)).toBeTruthy();
    expect(screen.queryByLabelText('Add room')).toBeNull();
  });
});

describe('a new room', () => {
  it('has a list and no diagram when entered by floor area', async () => {
    const loadProject = await renderRooms(createDrawnHouse());
    await addAreaRoom('Loft', '300');
    expect(screen.queryByLabelText('Room diagram')).toBeNull();
    expect((await loadProject()).rooms[1]).toMatchObject({ floorAreaFt2: 300, surfaces: [] });
  });

  it('says what is missing instead of saving', async () => {
    await renderRooms(createHouse(0));
    await pressControl('Add room');
    await pressControl('Save');
    expect(screen.getByText('Enter a name')).toBeTruthy();
  });

  it('is saved by a tap on a side, and inherits from the last room', async () => {
    const loadProject = await renderRoom(createDrawnHouse({ ceilingHeightFt: 9 }));
    await pressControl('New room: Kitchen');
    await enterText('Length', '10');
    await enterText('Width', '12');
    await pressControl(/^West side/);
    expect((await loadProject()).rooms[1]).toMatchObject({
      name: 'Kitchen',
      surfaces: [
        { orientation: 'W', grossAreaFt2: 108 },
        { envelopeTypeId: 'ceiling', grossAreaFt2: 120 },
        { envelopeTypeId: 'slab', exposedPerimeterFt: 12 },
      ],
    });
  });

  it('asks before its typed size is discarded', async () => {
    await renderRoom(createDrawnHouse());
    await pressControl('New room: Kitchen');
    await enterText('Length', '10');
    await pressControl('Cancel');
    expect(screen.getByText('Discard changes?')).toBeTruthy();
  });
});

describe('a stored room', () => {
  it('shows the same figures in its footer as Results', async () => {
    await renderRoom(createHouse(3), { size: 'tablet' });
    const footerFigures = [readFigure(/^Room heating:/), readFigure(/^Room airflow:/)];
    await pressControl('Results');
    await pressControl('Rooms');
    expect(footerFigures).toEqual([
      readFigure(/^Living room, heating:/),
      readFigure(/^Living room, cooling airflow:/),
    ]);
  });

  it('is renamed', async () => {
    const loadProject = await renderRoom(createDrawnHouse(), { size: 'tablet' });
    await pressControl('Rename Den');
    await enterText('Room name', 'Library');
    expect((await loadProject()).rooms[0]?.name).toBe('Library');
  });

  it('opens its duplicate', async () => {
    await renderRoom(createHouse(1));
    await pressControl('Room actions');
    await pressControl('Duplicate');
    expect(getInput('Room name').props.value).toBe('Living room 2');
  });

  it('is deleted after a confirmation', async () => {
    const loadProject = await renderRoom(createHouse(2));
    await pressControl('Room actions');
    await pressControl('Delete room');
    await pressControl('Delete');
    await advanceTime(500);
    expect(screen.getByText('1 room · 196 ft²')).toBeTruthy();
    expect((await loadProject()).rooms.map(({ id }) => id)).toEqual(['room-2']);
  });

  it('stores its own people, appliances and floor depth', async () => {
    const loadProject = await renderRoom(createHouse(1));
    await pressControl('More detail: room');
    await enterText('People in this room', '2');
    await enterText('Appliances in this room', '1200');
    await enterText('Floor depth below grade', '4');
    expect((await loadProject()).rooms[0]).toMatchObject({
      people: 2,
      applianceBtuh: 1200,
      floorDepthBelowGradeFt: 4,
    });
  });

  it('gains a diagram and keeps its surfaces', async () => {
    const house = createHouse(1);
    const loadProject = await renderRoom(house);
    await pressControl('Draw from length and width');
    await enterText('Length', '20');
    await enterText('Width', '15');
    await pressControl('Draw');
    expect((await loadProject()).rooms[0]).toMatchObject({
      floorAreaFt2: 300,
      surfaces: house.rooms[0]?.surfaces,
    });
  });
});
