import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { Project } from '../../../src/domain/project';
import type { UnitSystem } from '../../../src/units/quantityKinds';
import { createHouse } from '../../support/createHouse';
import { createDrawnHouse } from '../../support/drawnHouse';
import { loadStoredProject } from '../../support/loadStoredProject';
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
import { renderRoom } from '../../support/renderRoom';

async function renderSystems(project: Project, units: UnitSystem = 'IP') {
  const services = await renderApp({ projects: [project], settings: { units } });
  await openProject(project.name);
  await openSection('Internal & ventilation');
  return () => loadStoredProject(services, project.id);
}

async function fireInputEvent(label: string, eventName: 'focus' | 'blur') {
  await act(async () => fireEvent(getInput(label), eventName));
  await advanceTime(100);
}

async function pressKeys(...keyNames: string[]) {
  for (const keyName of keyNames) await pressControl(keyName);
}

/** The preset's `TextInput` records each call of `focus`, and emits no focus event. */
function getLastFocusRequestLabel() {
  const inputs = jest.mocked(TextInput.prototype.focus).mock.contexts as TextInput[];
  return inputs.at(-1)?.props['aria-label'];
}

describe('a typed number', () => {
  it('stores no valid prefix of a value above the maximum', async () => {
    const loadProject = await renderSystems({ ...createHouse(1), bedrooms: 3 });
    await enterText('Bedrooms', '120');
    expect(getInput('Bedrooms')).toHaveDisplayValue('120');
    expect((await loadProject()).bedrooms).toBe(3);
  });

  it('is one undo step', async () => {
    await renderSystems({ ...createHouse(1), applianceBtuh: 2400 });
    await enterText('Appliances', '3600');
    await pressControl('Undo');
    expect(getInput('Appliances')).toHaveDisplayValue(/^2,?400$/);
    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });

  it('is a separate undo step after the field lost focus', async () => {
    await renderSystems(createHouse(1));
    await enterText('Appliances', '500');
    await enterText('Appliances', '900');
    await pressControl('Undo');
    expect(getInput('Appliances')).toHaveDisplayValue('500');
  });
});

it('writes nothing when an SI field gains and loses focus without an edit', async () => {
  const project = { ...createHouse(1), ventCfm: 61 };
  const loadProject = await renderSystems(project, 'SI');
  await fireInputEvent('Ventilation airflow', 'focus');
  await fireInputEvent('Ventilation airflow', 'blur');
  expect(await loadProject()).toMatchObject({ ventCfm: 61, updatedAt: project.updatedAt });
});

describe('the keypad', () => {
  async function focusLength() {
    const loadProject = await renderRoom(createDrawnHouse());
    await fireInputEvent('Length', 'focus');
    return loadProject;
  }

  async function reportCaret(index: number) {
    const nativeEvent = { selection: { start: index, end: index } };
    await act(async () => fireEvent(getInput('Length'), 'selectionChange', { nativeEvent }));
  }

  it('replaces the value with feet and inches', async () => {
    const loadProject = await focusLength();
    await pressKeys('1', '3', 'Feet', '6', 'Inches');
    expect((await loadProject()).rooms[0]?.layout?.lengthFt).toBe(13.5);
  });

  it('shows the parsed value in its reading line', async () => {
    await focusLength();
    await pressKeys('1', '3', 'Feet', '6', 'Inches');
    expect(within(screen.getByLabelText('Keypad')).getByText('13′ 6″ = 13.5 ft')).toBeTruthy();
  });

  it('deletes the last digit on Backspace', async () => {
    await focusLength();
    await pressKeys('2', '5', 'Backspace', '1');
    expect(getInput('Length')).toHaveDisplayValue('21');
  });

  it('inserts at the caret that the user placed', async () => {
    await focusLength();
    await pressKeys('5');
    await advanceTime(1000);
    await reportCaret(0);
    await pressKeys('2');
    expect(getInput('Length')).toHaveDisplayValue('25');
  });

  it('keeps the order of fast keys when the caret of the first is reported late', async () => {
    await focusLength();
    await pressKeys('1', '2');
    await reportCaret(1);
    await pressKeys('3');
    expect(getInput('Length')).toHaveDisplayValue('123');
  });

  it('hides the system keyboard on Android, and leaves iOS to replace it', async () => {
    const dismiss = jest.mocked(KeyboardController.dismiss).mockClear();
    await focusLength();
    expect(dismiss.mock.calls).toEqual(Platform.OS === 'android' ? [[{ keepFocus: true }]] : []);
  });

  it('takes the space of the totals on a phone in landscape', async () => {
    await focusLength();
    expect(screen.getByLabelText(/^Heating load/)).toBeTruthy();
    await resizeWindow('phoneLandscape');
    expect(screen.queryByLabelText(/^Heating load/)).toBeNull();
  });

  it('closes when its field loses focus', async () => {
    await focusLength();
    expect(screen.getByLabelText('Keypad')).toBeTruthy();
    await fireInputEvent('Length', 'blur');
    expect(screen.queryByLabelText('Keypad')).toBeNull();
  });

  it('focuses the following field on Next', async () => {
    await focusLength();
    await pressKeys('Next');
    expect(getLastFocusRequestLabel()).toBe('Width');
  });

  it('keeps the visual order on Next after a field mounts between two others', async () => {
    await renderSystems(createHouse(1));
    await pressControl('More detail: appliances');
    await fireInputEvent('Appliances', 'focus');
    await pressKeys('Next');
    expect(getLastFocusRequestLabel()).toBe('Moisture from appliances');
  });
});
