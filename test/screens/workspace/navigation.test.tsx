import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, TextInput } from 'react-native';

import { createHouse } from '../../support/createHouse';
import {
  advanceTime,
  enterText,
  getInput,
  openProject,
  openSection,
  pressControl,
  renderApp,
  resizeWindow,
} from '../../support/renderApp';
import { renderRoom, renderRooms } from '../../support/renderRoom';
import type { WindowSizeName } from '../../support/windowSizes';

type BackListener = () => boolean | null | undefined;

afterEach(() => jest.restoreAllMocks());

/** Returns a function that calls the listeners as Android does: newest first, until one handles. */
function mockBackButton() {
  const listeners = new Set<BackListener>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener as BackListener);
    return { remove: () => listeners.delete(listener as BackListener) };
  });
  return async () => {
    await act(async () => [...listeners].reverse().some((listener) => listener()));
    await advanceTime(100);
  };
}

/** The preset's `TextInput` has no native focus, so `Keyboard.dismiss` emits no blur by itself. */
async function focusInput(label: string) {
  jest.spyOn(Keyboard, 'dismiss').mockImplementationOnce(() => getInput(label).props.onBlur({}));
  await act(async () => fireEvent(getInput(label), 'focus'));
}

async function renderUnsavedSurface(size: WindowSizeName) {
  const loadProject = await renderRoom(createHouse(1), { size });
  await pressControl('Add surface');
  await enterText('Gross area', '96');
  return loadProject;
}

describe('the Android back button', () => {
  it('closes the keypad, then the sheet, then the screen', async () => {
    const pressBack = mockBackButton();
    await renderRoom(createHouse(1));
    await pressControl('Draw from length and width');
    await focusInput('Length');
    expect(screen.getByLabelText('Keypad')).toBeTruthy();

    await pressBack();
    expect(screen.queryByLabelText('Keypad')).toBeNull();
    expect(screen.getByText('Draw the room')).toBeTruthy();

    await pressBack();
    expect(screen.queryByText('Draw the room')).toBeNull();
    expect(screen.getByLabelText('Add surface')).toBeTruthy();

    await pressBack();
    expect(screen.queryByLabelText('Add surface')).toBeNull();
  });

  it('asks before it discards an unsaved form', async () => {
    const pressBack = mockBackButton();
    await renderUnsavedSurface('phone');
    await pressBack();
    expect(screen.getByText('Discard changes?')).toBeTruthy();
  });
});

describe('an unsaved form', () => {
  it.each(['Back', /^Results/])('keeps its input after %s and Keep editing', async (label) => {
    await renderUnsavedSurface('tablet');
    await pressControl(label);
    await pressControl('Keep editing');
    expect(getInput('Gross area')).toHaveDisplayValue('96');
  });

  it('opens the sidebar section after Discard', async () => {
    await renderUnsavedSurface('tablet');
    await openSection('Internal & ventilation');
    await pressControl('Discard');
    expect(screen.queryByLabelText('Gross area')).toBeNull();
    expect(getInput('Bedrooms')).toBeTruthy();
  });

  it('focuses the first missing value on the first Save', async () => {
    await renderRooms(createHouse(0));
    await pressControl('Add room');
    const focusedLabels: string[] = [];
    jest.spyOn(TextInput.prototype, 'focus').mockImplementation(function (this: TextInput) {
      focusedLabels.push(String(this.props['aria-label']));
    });
    await pressControl('Save');
    expect(focusedLabels).toEqual(['Room name']);
  });

  it('stores nothing after Discard', async () => {
    const loadProject = await renderUnsavedSurface('phone');
    await pressControl('Cancel');
    await pressControl('Discard');
    expect((await loadProject()).rooms).toEqual(createHouse(1).rooms);
  });
});

describe('the sidebar', () => {
  it('selects the open room', async () => {
    await renderRoom(createHouse(2), { size: 'tablet' });
    expect(screen.getByRole('button', { name: 'Living room', selected: true })).toBeTruthy();
  });

  it('does not repeat the rooms beside their list', async () => {
    await renderRooms(createHouse(2), { size: 'tablet' });
    expect(screen.getAllByText('Kitchen')).toHaveLength(1);
  });

  it('selects no section while Setup is open', async () => {
    await renderRooms(createHouse(2), { size: 'tablet' });
    await pressControl('Setup');
    expect(screen.getByRole('button', { name: 'Rooms, 2', selected: false })).toBeTruthy();
  });
});

describe('a project without rooms', () => {
  it('offers its first room from the phone’s section list', async () => {
    const project = createHouse(0);
    await renderApp({ projects: [project], size: 'phone' });
    await openProject(project.name);
    await pressControl('Add room');
    expect(getInput('Length')).toBeTruthy();
  });

  it('offers a typical house from the Rooms screen', async () => {
    await renderRooms(createHouse(0));
    await pressControl('Start from a typical house');
    expect(screen.getByRole('heading', { name: 'Typical house' })).toBeTruthy();
  });
});

describe('rotation', () => {
  it('keeps an unsaved form and its input', async () => {
    await renderUnsavedSurface('tablet');
    await resizeWindow('tabletPortrait');
    expect(getInput('Gross area')).toHaveDisplayValue('96');
  });

  it('keeps the screens under the open one', async () => {
    await renderRoom(createHouse(1), { size: 'tabletPortrait' });
    await pressControl('Add surface');
    await resizeWindow('tablet');
    await pressControl('Back');
    expect(screen.getByLabelText('Rename Living room')).toBeTruthy();
  });

  it('keeps the draft of a new room when its columns change', async () => {
    await renderRooms(createHouse(1));
    await pressControl('Add room');
    await enterText('Length', '14');
    await resizeWindow('tablet');
    expect(getInput('Length')).toHaveDisplayValue(/^14/);
  });
});
