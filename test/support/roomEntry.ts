import { enterText, pressControl } from './renderApp';

/** From the Rooms list or the split view. Ends in the new room's editor. */
export async function addAreaRoom(name: string, floorArea: string) {
  await pressControl('Add room');
  await enterText('Room name', name);
  await pressControl('Enter floor area instead');
  await enterText('Floor area', floorArea);
  await pressControl('Save');
}

/** From the Rooms list or the split view. Ends in the new room's editor. */
export async function addDrawnRoom(name: string, length: string, width: string) {
  await pressControl('Add room');
  await enterText('Room name', name);
  await enterText('Length', length);
  await enterText('Width', width);
  await pressControl('Save');
}

/** In the surface form or the opening form. */
export async function chooseType(typeName: string) {
  await pressControl(/^Type: /);
  await pressControl(new RegExp(`^${typeName},`));
}

/** From the room editor. Ends there, with the new wall selected. */
export async function addWall(typeName: string, direction: string, grossArea: string) {
  await pressControl('Add surface');
  await chooseType(typeName);
  await enterText('Gross area', grossArea);
  await pressControl(direction);
  await pressControl('Save');
}
