import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Project } from '../../../src/domain/project';
import { getDisplayTotals } from '../../../src/reports/displayTotals';
import { formatNumber } from '../../../src/units/formatQuantity';
import { createFakeServices } from '../../fakes/createFakeServices';
import { seedStorage } from '../../../dev/seedStorage';
import { calculateValidProject } from '../../support/calculateValidProject';
import { createHouse } from '../../support/createHouse';
import {
  advanceTime,
  closeAppAndOpenStorage,
  enterText,
  openProject,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { readTotals } from './readTotals';
import { createStoredUnit } from '../../support/storageHarness';

const alder = createHouse(2);
const birch: Project = {
  ...alder,
  id: 'birch',
  name: 'Birch Lane',
  client: 'Amélie Tremblay',
  updatedAt: '2026-02-01T12:00:00.000Z',
};

type Element = ReturnType<typeof screen.getByLabelText>;

/** The list recycles its cells, so their order in the tree is not their order on screen. */
function getCellIndex(element: Element): number {
  return element.props.index ?? getCellIndex(element.parent!);
}

function listCardNames(): string[] {
  return screen
    .getAllByLabelText(/^Open .*, Edited/)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((card) => card.props.accessibilityLabel.replace(/^Open |,.*/g, ''));
}

function formatExpectedLoads(project: Project, unitSystem: 'IP' | 'SI' = 'IP'): string {
  const { heating, cooling, unit } = getDisplayTotals(
    calculateValidProject(project).loads.totals,
    unitSystem,
  );
  return `heating ${formatNumber(heating, 0)} ${unit}, cooling ${formatNumber(cooling, 0)} ${unit}`;
}

async function swipeCard(projectId: string, translationX: number) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`swipe-${projectId}`), [
      { translationX: 0 },
      { translationX },
    ]);
  });
  await advanceTime(500);
}

async function askToDelete(projectName: string) {
  await pressControl(`More actions for ${projectName}`);
  await pressControl('Delete');
}

describe('a card', () => {
  it.each(['IP', 'SI'] as const)('shows recalculated totals in %s', async (units) => {
    await renderApp({ projects: [alder], settings: { units } });
    const label = `Open 14 Alder Street, Columbus, OH · 2 rooms, ${formatExpectedLoads(alder, units)}`;
    expect(await screen.findByLabelText(label, { exact: false })).toBeOnTheScreen();
  });

  it('says "Pick a city" for a project without one', async () => {
    await renderApp({ projects: [{ ...alder, cityId: undefined }] });
    expect(await screen.findByText('Pick a city')).toBeOnTheScreen();
  });

  it('leads from "Draft" to what is missing', async () => {
    const services = await renderApp({ projects: [{ ...alder, applianceBtuh: undefined }] });
    await pressControl('Draft: see what 14 Alder Street is missing');
    expect(services.errorReporter.screens.at(-1)).toBe('Draft');
  });
});

describe('the list', () => {
  it('starts with the most recent project', async () => {
    await renderApp({ projects: [alder, birch] });
    expect(listCardNames()).toEqual(['Birch Lane', '14 Alder Street']);
  });

  it('sorts by name', async () => {
    await renderApp({ projects: [alder, birch] });
    await pressControl('Name');
    expect(listCardNames()).toEqual(['14 Alder Street', 'Birch Lane']);
  });

  it('finds a project by its client', async () => {
    await renderApp({ projects: [alder, birch] });
    await enterText('Search projects', 'amelie');
    expect(listCardNames()).toEqual(['Birch Lane']);
  });

  it('shows all projects again after a search with no match', async () => {
    await renderApp({ projects: [alder, birch] });
    await enterText('Search projects', 'zz');
    expect(screen.getByText('No matching projects')).toBeOnTheScreen();
    await pressControl('Show all projects');
    expect(listCardNames()).toHaveLength(2);
  });

  it('calculates only the first page of a long list', async () => {
    const projects = Array.from({ length: 100 }, (_, index) => ({
      ...alder,
      id: `house-${index}`,
    }));
    const services = await renderApp({ projects });
    for (let stepIndex = 0; stepIndex < 40; stepIndex += 1) await advanceTime(100);

    const storage = await closeAppAndOpenStorage(services);
    const summaries = await storage.projects.listSummaries({ sort: 'name', limit: 100, offset: 0 });
    expect(summaries.filter((summary) => !summary.areTotalsStale)).toHaveLength(24);
  });

  it('shows the empty state on Retry after a failed first read', async () => {
    const services = await renderApp();
    await pressControl('Settings');
    services.databaseFile.faults.failMatching(/count\(\*\) FROM projects/);
    await pressControl('Projects');
    services.databaseFile.faults.reset();
    await pressControl('Retry');
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });

  it('loads on Retry after a failed read', async () => {
    const services = await renderApp({ projects: [alder] });
    services.databaseFile.faults.failMatching(/FROM projects LEFT JOIN/);
    await pressControl('Name');
    expect(screen.getByText('Projects could not be loaded')).toBeOnTheScreen();
    services.databaseFile.faults.reset();
    await pressControl('Retry');
    expect(listCardNames()).toEqual(['14 Alder Street']);
  });
});

describe('deleting', () => {
  it('follows a swipe to the left and a confirmation', async () => {
    await renderApp({ projects: [alder] });
    await swipeCard(alder.id, -120);
    await pressControl('Delete');
    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it('is not offered after a short swipe', async () => {
    await renderApp({ projects: [alder] });
    await swipeCard(alder.id, -40);
    expect(screen.queryByText('Delete “14 Alder Street”?')).toBeNull();
  });

  it('leaves the card ready to open after a short swipe', async () => {
    const services = await renderApp({ projects: [alder] });
    await swipeCard(alder.id, -40);
    await openProject(alder.name);
    expect(services.errorReporter.screens.at(-1)).toBe('Sections');
  });

  it('keeps the project on Cancel', async () => {
    await renderApp({ projects: [alder] });
    await askToDelete(alder.name);
    await pressControl('Cancel');
    expect(listCardNames()).toEqual(['14 Alder Street']);
  });

  it.each([
    ['Unlink', [undefined]],
    ['Delete too', []],
  ])('applies "%s" to linked equipment', async (label, expectedProjectIds) => {
    const equipment = [createStoredUnit({ projectId: alder.id, photoFileNames: [] })];
    const services = await renderApp({ projects: [alder], equipment });
    await askToDelete(alder.name);
    await pressControl(label);
    await pressControl('Delete');

    const storage = await closeAppAndOpenStorage(services);
    const units = await storage.equipment.listSummaries({ limit: 10, offset: 0 });
    expect(await storage.projects.count()).toBe(0);
    expect(units.map(({ projectId }) => projectId)).toEqual(expectedProjectIds);
  });

  it('keeps linked equipment unless the user chooses otherwise', async () => {
    const equipment = [createStoredUnit({ projectId: alder.id, photoFileNames: [] })];
    const services = await renderApp({ projects: [alder], equipment });
    await askToDelete(alder.name);
    await pressControl('Delete');
    expect(await (await closeAppAndOpenStorage(services)).equipment.count()).toBe(1);
  });

  it('reports a failure and keeps the project', async () => {
    const services = await renderApp({ projects: [alder] });
    services.databaseFile.faults.failMatching(/DELETE FROM projects/);
    await askToDelete(alder.name);
    await pressControl('Delete');
    expect(screen.getByText('The project could not be deleted.')).toBeOnTheScreen();
    expect(listCardNames()).toEqual(['14 Alder Street']);
  });

  it('removes an unreadable project', async () => {
    const services = createFakeServices();
    await seedStorage(services, { projects: [alder, birch] });
    await services.databaseFile.executeSql(
      `UPDATE rooms SET floorAreaFt2 = -1 WHERE projectId = 'birch'`,
    );
    await renderApp({ services });
    await screen.findByText('This project can’t be read');
    await askToDelete(birch.name);
    await pressControl('Delete');
    expect(listCardNames()).toEqual(['14 Alder Street']);
  });
});

it('opens a duplicate with the same totals after the original is deleted', async () => {
  await renderApp({ projects: [alder] });
  await openProject(alder.name);
  const expectedTotals = readTotals();
  await pressControl('Back');

  await pressControl(`More actions for ${alder.name}`);
  await pressControl('Duplicate');
  await askToDelete(alder.name);
  await pressControl('Delete');
  await openProject('14 Alder Street \\(copy\\)');

  expect(readTotals()).toEqual(expectedTotals);
});
