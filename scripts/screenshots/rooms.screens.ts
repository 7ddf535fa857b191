import type { Page } from '@playwright/test';

import type { Project } from '../../src/domain/project';
import { updateSurface } from '../../src/domain/roomEdits';
import { defaultSettings } from '../../src/domain/settings';
import { applyTypicalHouse } from '../../src/templates/typicalHouse';
import {
  enterText,
  getInput,
  isSplitView,
  launchApp,
  openProject,
  openSection,
  pressControl,
  test,
} from '../../test/browser/support/preview';
import { createHouse } from '../../test/support/createHouse';
import {
  addDenOpening,
  createDrawnHouse,
  createTestId,
  exposeDenSide,
} from '../../test/support/drawnHouse';
import { captureScreen, scrollToText } from './captureScreen';

function createSurveyedHouse(name = 'Family room'): Project {
  let project = createDrawnHouse({ name, widthFt: 13.5 });
  project = exposeDenSide(project, 'bottom', 'outside');
  project = exposeDenSide(project, 'left', 'outside');
  project = exposeDenSide(project, 'right', 'garage');
  project = addDenOpening(project, 'left', {
    kind: 'window',
    widthFt: 5,
    heightFt: 4,
    areaFt2: 20,
  });
  project = addDenOpening(project, 'bottom', {
    kind: 'door',
    widthFt: 3,
    heightFt: 80 / 12,
    areaFt2: 20,
  });
  project = addDenOpening(addDenOpening(project, 'bottom'), 'bottom');
  return { ...project, rooms: [...project.rooms, ...createHouse(3).rooms] };
}

async function openRooms(page: Page, project: Project, settings = defaultSettings) {
  await launchApp(page, { projects: [project], settings });
  await openProject(page, project.name);
  if (!isSplitView(page)) await openSection(page, 'Rooms');
}

test('room editor', async ({ page }) => {
  await openRooms(page, createSurveyedHouse());
  await captureScreen(page, 'rooms-list');
  await pressControl(page, /^Family room,/);
  await pressControl(page, /^South side/);
  await captureScreen(page, 'rooms-editor');
  await getInput(page, 'Width').click();
  await captureScreen(page, 'rooms-editor-keypad');
  await pressControl(page, 'Hide keypad');
  await pressControl(page, 'More detail: room');
  await scrollToText(page, 'More detail');
  await captureScreen(page, 'rooms-editor-detail');
  await scrollToText(page, 'Surfaces');
  await captureScreen(page, 'rooms-editor-surfaces');
  await pressControl(page, 'Inside');
  await captureScreen(page, 'rooms-drop-openings');
  await pressControl(page, 'Cancel');
  await pressControl(page, /^Edit South wall/);
  await captureScreen(page, 'rooms-surface-generated');
  await pressControl(page, 'Other opening');
  await enterText(page, 'Size', '16080');
  await pressControl(page, 'Save');
  await captureScreen(page, 'rooms-opening-too-large');
});

test('first room and surface', async ({ page }) => {
  await openRooms(page, createHouse(0));
  await captureScreen(page, 'rooms-empty');
  await pressControl(page, 'Add room');
  await captureScreen(page, 'rooms-new');
  await pressControl(page, 'New room: Kitchen');
  await getInput(page, 'Length').fill('14');
  await getInput(page, 'Width').fill(`11'6"`);
  await captureScreen(page, 'rooms-new-drawn');
  await pressControl(page, 'Hide keypad');
  await pressControl(page, 'Save');
  await captureScreen(page, 'rooms-editor-blank');
  await pressControl(page, 'Add surface');
  await pressControl(page, /^Type: /);
  await captureScreen(page, 'rooms-surface-types');
  await pressControl(page, /^2×4 wall/);
  await enterText(page, 'Length', '12');
  await pressControl(page, 'Save');
  await captureScreen(page, 'rooms-surface-invalid');
});

test('many rooms with a long name in SI', async ({ page }) => {
  const house = createSurveyedHouse(
    'Sunroom and breakfast nook on the garden side, over the old cistern',
  );
  const rooms = [...house.rooms.slice(0, 1), ...createHouse(119).rooms];
  await openRooms(page, { ...house, rooms }, { ...defaultSettings, units: 'SI' });
  await captureScreen(page, 'rooms-list-long');
  await pressControl(page, 'Reorder');
  await captureScreen(page, 'rooms-reorder');
  await pressControl(page, 'Done');
  await pressControl(page, /^Sunroom.*heating/);
  await pressControl(page, /^Below: /);
  await pressControl(page, /^Basement floor,/);
  await pressControl(page, /^West side/);
  await captureScreen(page, 'rooms-editor-basement-si');
  await scrollToText(page, 'Below grade');
  await captureScreen(page, 'rooms-editor-depth-assumed');
});

test('a room entered by floor area, then drawn', async ({ page }) => {
  const wallPath = { roomId: 'room-1', surfaceId: 'room-1-wall-1' };
  const house = updateSurface(createHouse(2), wallPath, (wall) => ({
    ...wall,
    adjacentSpace: 'unconditioned',
  }));
  await openRooms(page, house);
  await pressControl(page, /^Living room,/);
  await captureScreen(page, 'rooms-editor-by-area');
  await pressControl(page, 'Room actions');
  await captureScreen(page, 'rooms-menu');
  await pressControl(page, 'Close');
  await pressControl(page, 'Draw from length and width');
  await enterText(page, 'Length', '22');
  await enterText(page, 'Width', '16');
  await captureScreen(page, 'rooms-draw');
  await pressControl(page, 'Draw');
  await pressControl(page, /^South side/);
  await captureScreen(page, 'rooms-replace-surface');
  await pressControl(page, 'Replace it');
  await pressControl(page, /^Turn the room/);
  await captureScreen(page, 'rooms-turn');
});

test('whole house', async ({ page }) => {
  const project = applyTypicalHouse(
    { ...createHouse(0), mode: 'block' },
    {
      yearBuilt: 1978,
      storyCount: 1,
      foundation: 'slab',
      ductLocation: 'inside',
      floorAreaFt2: 1800,
    },
    createTestId,
  );
  await openRooms(page, project);
  await pressControl(page, /^Whole house,/);
  await pressControl(page, /^Select South wall/);
  await captureScreen(page, 'rooms-whole-house');
});
