import { countOpenings } from '../../src/domain/room';
import { getDisplayTotals } from '../../src/reports/displayTotals';
import { calculateValidProject } from '../support/calculateValidProject';
import { createCountedUser, type CountedUser } from './support/countedUser';
import { createExplicitSurveyHouse } from './support/explicitSurveyHouse';
import { expect, getInput, isSplitView, launchApp, test } from './support/preview';

const actionBudgets = { tablet: 150, phone: 180 };

type Direction = 'North' | 'East' | 'South' | 'West';

async function setUpProject(user: CountedUser) {
  await user.tap('New project');
  await user.typeText('Project name', 'Maple Court');
  await user.tap(/^City: /);
  await user.typeText('Search cities', 'columbus oh');
  await user.tap(/^Columbus, OH, Columbus-Glenn/);
  await user.tap('Start from a typical house');
  await user.typeNumber('Year built', '1978');
  await user.tapChoice('Stories', '2');
  await user.tap('Heated basement');
  await user.tap('Attic');
  await user.tap('South');
  await user.tap('Save');
}

function createSurveySteps(user: CountedUser) {
  const tapSide = (direction: Direction) => user.tap(new RegExp(`^${direction} side:`));

  async function addOpenings(size: string, count = 1) {
    for (let index = 0; index < count; index += 1) await user.tap(`Add ${size}`);
  }

  return {
    tapSide,
    addOpenings,

    async startRoom(name: string, length: string, width: string) {
      await user.tap(`New room: ${name}`);
      await expect(getInput(user.page, 'Length')).toBeFocused();
      await user.typeNumber('Length', length, { pressesNext: true });
      await expect(getInput(user.page, 'Width')).toBeFocused();
      await user.typeNumber('Width', width);
    },

    async addWall(direction: Direction, size: string, count = 1) {
      await tapSide(direction);
      await addOpenings(size, count);
    },

    async addNewSize(size: string, kind: 'window' | 'door' = 'window') {
      await user.tap('Other opening');
      if (kind === 'door') {
        await user.tap(/^Type: /);
        await user.tap(/, Door · /);
      }
      await user.typeNumber('Size', size);
      await user.tap('Save');
    },

    async chooseSpace(field: 'Above' | 'Below', space: string) {
      await user.tap(new RegExp(`^${field}: `));
      await user.tap(new RegExp(`^${space},`));
    },
  };
}

async function surveyGroundFloor(user: CountedUser) {
  const { startRoom, tapSide, addWall, addNewSize, chooseSpace } = createSurveySteps(user);
  await startRoom('Living room', '18', '13′6');
  await addWall('South', '3′ × 5′ window', 2);
  await tapSide('West');
  await addNewSize('6×4');

  await startRoom('Entry', '8', '6');
  await addWall('South', '3′ × 6′ 8″ door');

  await startRoom('Kitchen', '14', '12');
  await tapSide('North');
  await addNewSize('3030');
  await tapSide('West');
  await addNewSize('2640');

  await startRoom('Dining room', '12', '12');
  await addWall('North', '3′ × 5′ window', 2);
  await tapSide('East');
  await user.tap('Garage');
  await user.tap(/^Partly exposed/);
  await user.typeNumber('Exposed length', '7');
  await addNewSize('2868', 'door');

  await startRoom('Family room', '20', '14');
  await addWall('North', '6′ × 4′ window');
  await addWall('East', '3′ × 5′ window', 2);
  await tapSide('South');
  await user.tap('Garage');
  await chooseSpace('Above', 'Attic');
  await chooseSpace('Below', 'Slab on grade');
}

async function surveyUpperFloor(user: CountedUser) {
  const { startRoom, tapSide, addWall, chooseSpace } = createSurveySteps(user);
  await startRoom('Main bedroom', '16', '14');
  await addWall('South', '3′ × 5′ window', 2);
  await addWall('West', '2′ 6″ × 4′ window');
  await chooseSpace('Below', 'Heated room');

  await startRoom('Bedroom', '12', '11');
  await addWall('North', '2′ 6″ × 4′ window');
  await addWall('West', '2′ 6″ × 4′ window');

  await startRoom('Bathroom', '9', '8');
  await addWall('North', '3′ × 3′ window');

  await startRoom('Bedroom', '20', '12');
  await tapSide('North');
  await addWall('East', '3′ × 3′ window');
  await addWall('South', '2′ 6″ × 4′ window', 2);
  await chooseSpace('Below', 'Garage');
}

async function surveyBasement(user: CountedUser) {
  const { startRoom, tapSide, addWall, addOpenings, addNewSize, chooseSpace } =
    createSurveySteps(user);
  await startRoom('Basement', '26', '24');
  await chooseSpace('Above', 'Heated room');
  await chooseSpace('Below', 'Basement floor');
  await tapSide('North');
  await user.typeNumber('Depth below grade', '6');
  await addNewSize('2616');
  await addOpenings('2′ 6″ × 1′ 6″ window');
  await tapSide('East');
  await tapSide('South');
  await addWall('West', '2′ 6″ × 1′ 6″ window');
}

test('the explicit house has the size that the survey is budgeted for', () => {
  const { rooms } = createExplicitSurveyHouse();
  const surfaces = rooms.flatMap((room) => room.surfaces);
  const openings = surfaces.flatMap((surface) => surface.openings);
  expect({
    roomCount: rooms.length,
    wallCount: surfaces.filter((surface) => surface.orientation !== 'horizontal').length,
    floorAndCeilingCount: surfaces.filter((surface) => surface.orientation === 'horizontal').length,
    openingCount: countOpenings(openings),
    sizeCount: new Set(openings.map((opening) => opening.areaFt2)).size,
  }).toEqual({
    roomCount: 10,
    wallCount: 22,
    floorAndCeilingCount: 8,
    openingCount: 24,
    sizeCount: 7,
  });
});

test('ten-room survey', async ({ page }) => {
  test.slow();
  const user = createCountedUser(page);
  const device = isSplitView(page) ? 'tablet' : 'phone';
  await launchApp(page, { projects: [] });
  await expect(page.getByText('No projects yet')).toBeVisible();

  await setUpProject(user);
  if (device === 'phone') await user.tap(/^Rooms,/);
  await user.tap('Add room');
  await surveyGroundFloor(user);
  await surveyUpperFloor(user);
  await surveyBasement(user);
  if (device === 'phone') {
    await user.tap('Back');
    await user.tap('Back');
  }
  await user.tap(/^Results(,|$)/);

  await expect(page.getByRole('tab', { name: 'Summary' })).toBeVisible();
  const { totals } = calculateValidProject(createExplicitSurveyHouse()).loads;
  const { heating, sensible, latent } = getDisplayTotals(totals, 'IP');
  const expectedLoads = {
    Heating: heating,
    'Sensible cooling': sensible,
    'Latent cooling': latent,
  };
  for (const [name, btuh] of Object.entries(expectedLoads)) {
    await expect(
      page.getByRole('group', { name: new RegExp(`^${name} load:`) }),
    ).toHaveAccessibleName(`${name} load: ${btuh.toLocaleString('en-US')} Btuh`);
  }
  console.log(`ten-room survey, ${device}: ${user.getActionCount()} actions`);
  expect(user.getActionCount()).toBeLessThanOrEqual(actionBudgets[device]);
});
