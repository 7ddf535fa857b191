import { createRoomBars } from './roomBars';

const rooms = [
  { name: 'Hall', heating: 100, sensible: 50 },
  { name: 'Sunroom', heating: 200, sensible: 400 },
  { name: 'Den', heating: 300, sensible: 100 },
];

it('keeps the rooms with the largest load in either season', () => {
  expect(createRoomBars(rooms, 2).map((bar) => bar.room.name)).toEqual(['Sunroom', 'Den']);
});

it('draws both loads on one scale', () => {
  expect(createRoomBars(rooms, 1)[0]?.fractions).toEqual({ heating: 0.5, sensible: 1 });
});

it('gives empty bars when no room has a load', () => {
  const [bar] = createRoomBars([{ heating: 0, sensible: 0 }], 1);

  expect(bar?.fractions).toEqual({ heating: 0, sensible: 0 });
});
