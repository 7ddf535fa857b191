import {
  createStorageHarness,
  createStoredProject,
  firstPage,
  type StorageHarness,
} from '../../../test/support/storageHarness';
import type { ProjectQuery, ProjectSummary, ProjectTotals } from './projectSummaries';

let harness: StorageHarness;

async function listSummaries(query: Partial<ProjectQuery> = {}): Promise<ProjectSummary[]> {
  return harness.storage.projects.listSummaries({ sort: 'name', ...firstPage, ...query });
}

async function listIds(query: Partial<ProjectQuery>): Promise<string[]> {
  return (await listSummaries(query)).map(({ id }) => id);
}

beforeEach(async () => {
  harness = await createStorageHarness();
});

describe('list', () => {
  beforeEach(async () => {
    const fieldsOfProjects = [
      { id: 'z', name: 'Zimmer 50% plan', updatedAt: '2027-01-02T00:00:00.000Z' },
      { id: 'e', name: 'Émile', client: 'José Peña', updatedAt: '2027-01-03T00:00:00.000Z' },
      {
        id: 'a',
        name: 'adams_2',
        siteText: '500 Oak St',
        cityId: undefined,
        updatedAt: '2027-01-01T00:00:00.000Z',
      },
    ];
    for (const fields of fieldsOfProjects) {
      await harness.storage.projects.save(createStoredProject(fields));
    }
  });

  test('sorts by name, ignoring case and accents', async () => {
    expect(await listIds({ sort: 'name' })).toEqual(['a', 'e', 'z']);
  });

  test('sorts by last edit, newest first', async () => {
    expect(await listIds({ sort: 'recent' })).toEqual(['e', 'z', 'a']);
  });

  test('returns one page', async () => {
    expect(await listIds({ limit: 1, offset: 1 })).toEqual(['e']);
  });

  test.each([
    ['EMILE', ['e']],
    ['pena josé', ['e']],
    ['oak', ['a']],
    ['columbus', ['e', 'z']],
    ['%', ['z']],
    ['50%', ['z']],
    ['_', ['a']],
    [`' OR 1=1 --`, []],
    ['  ', ['a', 'e', 'z']],
  ])('the search %j finds %j', async (search, expectedIds) => {
    expect(await listIds({ search })).toEqual(expectedIds);
  });

  test('counts the matches of a search', async () => {
    expect(await harness.storage.projects.count('columbus')).toBe(2);
  });

  test.each(['recent', 'name'] as const)('the %s order comes from an index', async (sort) => {
    harness.faults.reset();
    await listSummaries({ sort });
    const [sql] = harness.faults.operations;
    const plan = await (await harness.databaseFile.open()).query(`EXPLAIN QUERY PLAN ${sql}`);
    expect(JSON.stringify(plan)).not.toContain('TEMP B-TREE');
  });
});

describe('totals', () => {
  const project = createStoredProject({ updatedAt: '2027-01-01T00:00:00.000Z' });
  const editedProject = { ...project, updatedAt: '2027-01-02T00:00:00.000Z' };
  const totals: ProjectTotals = {
    status: 'calculated',
    heatingBtuh: 600,
    sensibleBtuh: 400.5,
    latentBtuh: 200,
    isDraft: true,
  };
  const saveTotals = () =>
    harness.storage.projects.saveTotals(project.id, project.updatedAt, totals);

  beforeEach(() => harness.storage.projects.save(project));

  test('are absent and stale at first', async () => {
    expect(await listSummaries()).toMatchObject([{ totals: undefined, areTotalsStale: true }]);
  });

  test('are fresh once saved', async () => {
    await saveTotals();
    expect(await listSummaries()).toMatchObject([{ totals, areTotalsStale: false }]);
  });

  test('remain but are stale after an edit', async () => {
    await saveTotals();
    await harness.storage.projects.save(editedProject, project);
    expect(await listSummaries()).toMatchObject([{ totals, areTotalsStale: true }]);
  });

  test('are ignored when the project changed during the calculation', async () => {
    await harness.storage.projects.save(editedProject, project);
    await saveTotals();
    expect(await listSummaries()).toMatchObject([{ totals: undefined, areTotalsStale: true }]);
  });

  test.each([
    ['an earlier method version', 'methodVersion = 0'],
    ['damaged JSON', `totals = '{'`],
  ])('are stale with %s', async (_description, assignment) => {
    await saveTotals();
    await harness.databaseFile.executeSql(`UPDATE projectTotals SET ${assignment}`);
    expect(await listSummaries()).toMatchObject([{ areTotalsStale: true }]);
  });
});
