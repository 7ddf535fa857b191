import { seedStorage } from '../../dev/seedStorage';
import { createMemoryDatabaseFile } from '../../test/fakes/databaseFile';
import { createMemoryFileStore } from '../../test/fakes/fileStore';
import { createMemoryKeyValueStore } from '../../test/fakes/keyValueStore';
import { createHouse } from '../../test/support/createHouse';
import { createOpenProjectStore } from './openProjectStore';
import { startApp } from './startApp';

async function openHouse() {
  const house = createHouse(2);
  const services = {
    databaseFile: createMemoryDatabaseFile(),
    fileStore: createMemoryFileStore(),
    keyValueStore: createMemoryKeyValueStore(),
    errorReporter: { captureException: jest.fn(), recordScreen: jest.fn() },
  };
  await seedStorage(services, { projects: [house] });
  const app = await startApp(services);
  jest.useFakeTimers();
  const store = createOpenProjectStore(house, app, services.errorReporter);
  await jest.runAllTimersAsync();
  return {
    ...app,
    ...store.getState().actions,
    house,
    services,
    store,
    flush: app.saveQueue.getState().flush,
    loadStored: () => app.storage.projects.load(house.id),
  };
}

const setPeople = (people) => (project) => ({ ...project, people });

afterEach(() => jest.useRealTimers());

it('stores a valid edit', async () => {
  const { editProject, flush, loadStored } = await openHouse();
  editProject(setPeople(7));
  await flush();
  expect((await loadStored()).people).toBe(7);
});

it('rejects an edit that breaks a rule, with the message for the user', async () => {
  const { editProject, store, house } = await openHouse();
  expect(editProject((project) => ({ ...project, name: ' ' }))).toBe('Enter a name');
  expect(store.getState().project).toBe(house);
});

it('stores the last of several edits made before a write finishes', async () => {
  const { editProject, flush, loadStored } = await openHouse();
  for (const people of [5, 6, 7]) editProject(setPeople(people));
  await flush();
  expect((await loadStored()).people).toBe(7);
});

it('stores an undo', async () => {
  const { editProject, undo, flush, loadStored, house } = await openHouse();
  editProject((project) => ({ ...project, rooms: [] }));
  await flush();
  undo();
  await flush();
  expect((await loadStored()).rooms).toEqual(house.rooms);
});

it('recalculates 300 ms after the last edit and not before', async () => {
  const { editProject, store } = await openHouse();
  const firstResult = store.getState().result;
  editProject(setPeople(6));
  await jest.advanceTimersByTimeAsync(200);
  editProject(setPeople(7));
  await jest.advanceTimersByTimeAsync(299);
  expect(store.getState().result).toBe(firstResult);
  await jest.advanceTimersByTimeAsync(1);
  expect(store.getState().result.project.people).toBe(7);
});

it('caches the totals of the edited project for its card', async () => {
  const { editProject, store, storage } = await openHouse();
  editProject(setPeople(7));
  await jest.runAllTimersAsync();
  const [summary] = await storage.projects.listSummaries({ sort: 'name', limit: 1, offset: 0 });
  expect(summary).toMatchObject({
    areTotalsStale: false,
    totals: { latentBtuh: store.getState().result.loads.totals.latentBtuh },
  });
});

describe('when a write fails', () => {
  async function openHouseAndFailEdit() {
    const opened = await openHouse();
    opened.services.databaseFile.faults.failMatching(/INSERT|UPDATE/);
    opened.editProject(setPeople(7));
    await opened.flush();
    return opened;
  }

  it('reports the failure once', async () => {
    const { saveQueue, services } = await openHouseAndFailEdit();
    expect(saveQueue.getState().hasFailed).toBe(true);
    expect(services.errorReporter.captureException).toHaveBeenCalledTimes(1);
  });

  it('keeps the edit for the next time that the project opens', async () => {
    const { projectSaver, house } = await openHouseAndFailEdit();
    expect((await projectSaver.load(house.id)).people).toBe(7);
  });

  it('stores the edit together with the next one that succeeds', async () => {
    const { services, editProject, flush, loadStored } = await openHouseAndFailEdit();
    services.databaseFile.faults.reset();
    editProject((project) => ({ ...project, bedrooms: 5 }));
    await flush();
    expect(await loadStored()).toMatchObject({ people: 7, bedrooms: 5 });
  });

  it('does not bring the project back after its deletion', async () => {
    const { services, projectSaver, house, flush, loadStored } = await openHouseAndFailEdit();
    services.databaseFile.faults.reset();
    await projectSaver.delete(house.id, 'unlink');
    await flush();
    expect(await loadStored()).toBeUndefined();
  });
});
