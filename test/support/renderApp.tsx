import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { seedStorage, type Seed } from '../../dev/seedStorage';
import { App } from '../../src/App';
import { openStorage } from '../../src/storage/openStorage';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { windowSizes, type WindowSizeName } from './windowSizes';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

interface RenderOptions extends Seed {
  size?: WindowSizeName;
  services?: FakeServices;
}

/** Lets `durationMs` pass, along with the storage work and renders that it triggers. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function resizeWindow(size: WindowSizeName) {
  const window = { ...windowSizes[size], scale: 2, fontScale: 1 };
  await act(async () => Dimensions.set({ window, screen: window }));
}

/** Launches the whole app over real SQLite, on a device that holds the given records. */
export async function renderApp({
  size = 'phone',
  services = createFakeServices(),
  ...seed
}: RenderOptions = {}) {
  if (Object.keys(seed).length > 0) await seedStorage(services, seed);
  await resizeWindow(size);
  render(<App services={services} />);
  await waitFor(() => expect(screen.queryByLabelText('Starting Loadstead')).toBeNull(), {
    timeout: 600_000,
  });
  await advanceTime();
  return services;
}

/** Unmounts the app, and lets the writes that it then flushes finish. */
async function closeApp() {
  await advanceTime();
  screen.unmount();
  await advanceTime();
}

export async function relaunchApp(services: FakeServices, size?: WindowSizeName) {
  await closeApp();
  await renderApp({ services, size });
}

/** Reads storage as a later launch would. The app is closed first. */
export async function closeAppAndOpenStorage(services: FakeServices) {
  await closeApp();
  return openStorage(services);
}

/** Presses the control with this label; the last one when a sheet or dialog repeats a label. */
export async function pressControl(label: string | RegExp) {
  const controls = await screen.findAllByLabelText(label);
  const control = controls.filter((element) => element.props.onClick).at(-1);
  if (!control) throw new Error(`No pressable element has the label ${label}`);
  await act(async () => fireEvent.press(control));
  await advanceTime();
}

export function getInput(label: string | RegExp) {
  const input = screen
    .getAllByLabelText(label)
    .filter((element) => String(element.type) === 'TextInput')
    .at(-1);
  if (!input) throw new Error(`No text input has the label ${label}`);
  return input;
}

/** Replaces a field's text one keystroke at a time, then leaves the field. */
export async function enterText(label: string | RegExp, text: string) {
  const input = await waitFor(() => getInput(label));
  const characters = [...text];
  const prefixes = characters.map((_, index) => characters.slice(0, index + 1).join(''));
  await act(async () => fireEvent(input, 'focus'));
  for (const prefix of text === '' ? [''] : prefixes) {
    await act(async () => fireEvent.changeText(input, prefix));
  }
  await act(async () => fireEvent(input, 'blur'));
  await advanceTime(100);
}

/** From the Projects tab. */
export async function openProject(projectName: string) {
  await pressControl(new RegExp(`^Open ${projectName}`));
}

/** From the section list of a phone, or anywhere in the split view. */
export async function openSection(title: string) {
  await pressControl(new RegExp(`^${title}(,|$)`));
}
