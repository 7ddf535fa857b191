import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/createFakeServices';
import { advanceTime, closeAppAndOpenStorage, pressControl, renderApp } from './renderApp';

/** Launches the app on January 10, 2027, and opens the Equipment tab. */
export async function renderEquipmentTab(options: Parameters<typeof renderApp>[0] = {}) {
  jest.setSystemTime(new Date(2027, 0, 10, 12));
  const services = await renderApp(options);
  await pressControl('Equipment');
  return services;
}

/** From the list. */
export async function openUnit(make: string) {
  await pressControl(new RegExp(`^Open ${make}`));
}

/** From the list. */
export async function startNewUnit(typeLabel = 'Furnace') {
  await pressControl('Add');
  await pressControl(typeLabel);
}

type Element = ReturnType<typeof screen.getByRole>;

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function getCellIndex(element: Element): number {
  return element.props.index ?? getCellIndex(element.parent!);
}

/** The make on each card, in list order. */
export function getListedMakes() {
  return screen
    .queryAllByRole('button', { name: /^Open .* · / })
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((card) => String(card.props.accessibilityLabel).split(' ')[1]);
}

export async function emitFrames(services: FakeServices, frames: string[]) {
  for (const frame of frames) await act(async () => services.barcodeScanner.emitFrame(frame));
  await advanceTime();
}

export async function scanCode(services: FakeServices, data: string) {
  await emitFrames(services, [data, data, data]);
}

export async function pickDate(services: FakeServices, label: string | RegExp, date: string) {
  await pressControl(label);
  await act(async () => services.datePicker.confirmDate(date));
  await advanceTime();
}

/** Closes the app, and returns the stored units with the last edited first. */
export async function readStoredUnits(services: FakeServices) {
  const { equipment } = await closeAppAndOpenStorage(services);
  const summaries = await equipment.listSummaries({ limit: 100, offset: 0 });
  return Promise.all(summaries.map(({ id }) => equipment.load(id)));
}
