import fc from 'fast-check';

import { projectArbitrary } from '../../../test/support/projectArbitrary';
import {
  createStorageHarness,
  createStoredProject,
  createStoredUnit,
  firstPage,
  relaunchStorage,
  saveUnitWithPhotos,
  type StorageHarness,
} from '../../../test/support/storageHarness';
import type { Project } from '../../domain/project';
import { UnreadableRecordError } from '../storageErrors';

let harness: StorageHarness;
const project = createStoredProject();

beforeEach(async () => {
  harness = await createStorageHarness();
});

describe('save and load', () => {
  test('any project loads as it was saved', async () => {
    await fc.assert(
      fc.asyncProperty(projectArbitrary, async (saved) => {
        await harness.storage.projects.save(saved);
        expect(await harness.storage.projects.load(saved.id)).toStrictEqual(saved);
      }),
    );
  });

  test('a project survives a relaunch', async () => {
    await harness.storage.projects.save(project);
    await relaunchStorage(harness);
    expect(await harness.storage.projects.load(project.id)).toStrictEqual(project);
  });

  test('an unknown id loads as undefined', async () => {
    expect(await harness.storage.projects.load('unknown')).toBeUndefined();
  });

  test.each([
    `'); DROP TABLE rooms; --`,
    '007',
    'a\0b',
    'cut \ud83c',
    '\ufeffpasted from a document',
  ])('the name %j stays the same text', async (name) => {
    await harness.storage.projects.save({ ...project, name });
    expect((await harness.storage.projects.load(project.id))?.name).toBe(name);
  });

  test('an invalid project is refused', async () => {
    await expect(harness.storage.projects.save({ ...project, envelopeTypes: [] })).rejects.toThrow(
      'uses a type that is not in this project',
    );
  });

  test('concurrent saves apply in call order', async () => {
    const names = ['First', 'Second', 'Third'];
    await Promise.all(names.map((name) => harness.storage.projects.save({ ...project, name })));
    expect((await harness.storage.projects.load(project.id))?.name).toBe('Third');
  });
});

describe('save with the previous value', () => {
  const [firstRoom, secondRoom] = [project.rooms[0]!, project.rooms[1]!];

  async function saveEdit(fields: Partial<Project>): Promise<Project> {
    const edited = { ...project, ...fields };
    await harness.storage.projects.save(edited, project);
    return edited;
  }

  beforeEach(() => harness.storage.projects.save(project));

  test('writes only the project row and the changed room', async () => {
    harness.faults.reset();
    await saveEdit({ rooms: [{ ...firstRoom, name: 'Den' }, ...project.rooms.slice(1)] });
    const writes = harness.faults.operations.flatMap(
      (sql) => /^(INSERT INTO|DELETE FROM) \w+/.exec(sql)?.[0] ?? [],
    );
    expect(writes).toEqual(['INSERT INTO projects', 'INSERT INTO rooms']);
  });

  test.each<[string, Partial<Project>]>([
    ['reordered rooms', { rooms: [...project.rooms].reverse() }],
    ['reordered types', { envelopeTypes: [...project.envelopeTypes].reverse() }],
    ['a removed room', { rooms: project.rooms.slice(1) }],
    ['removed surfaces', { rooms: [{ ...firstRoom, surfaces: [] }, secondRoom] }],
    ['surfaces moved out of a removed room', { rooms: [{ ...firstRoom, id: 'new' }] }],
    ['a cleared optional field', { client: undefined, tightness: undefined }],
  ])('stores %s', async (_description, fields) => {
    const edited = await saveEdit(fields);
    expect(await harness.storage.projects.load(project.id)).toEqual(edited);
  });

  test('stores any sequence of unrelated values', async () => {
    let previous = project;
    await fc.assert(
      fc.asyncProperty(projectArbitrary, async (generated) => {
        const next = { ...generated, id: project.id };
        await harness.storage.projects.save(next, previous);
        previous = next;
        expect(await harness.storage.projects.load(project.id)).toStrictEqual(next);
      }),
    );
  });

  test('writes every row when the stored project is no longer the previous value', async () => {
    await harness.storage.projects.save({
      ...project,
      rooms: [],
      updatedAt: '2041-01-01T00:00:00Z',
    });
    const edited = await saveEdit({ name: 'Renamed' });
    expect(await harness.storage.projects.load(project.id)).toStrictEqual(edited);
  });
});

describe('delete', () => {
  const unit = createStoredUnit({ projectId: project.id, photoFileNames: ['plate.jpg'] });

  beforeEach(async () => {
    await harness.storage.projects.save(project);
    await saveUnitWithPhotos(harness, unit);
  });

  test('leaves a duplicate with the same record ids whole', async () => {
    const duplicate = { ...project, id: 'duplicate' };
    await harness.storage.projects.save(duplicate);
    await harness.storage.projects.delete(project.id, 'unlink');
    expect(await harness.storage.projects.load('duplicate')).toStrictEqual(duplicate);
  });

  test('leaves no rows for a later project with the same id', async () => {
    await harness.storage.projects.delete(project.id, 'unlink');
    await harness.storage.projects.save({ ...project, rooms: [] });
    expect((await harness.storage.projects.load(project.id))?.rooms).toEqual([]);
  });

  test('unlink keeps the equipment and its photos', async () => {
    await harness.storage.projects.delete(project.id, 'unlink');
    expect(await harness.storage.equipment.load(unit.id)).toEqual({
      ...unit,
      projectId: undefined,
    });
    expect(await harness.fileStore.listNames('images')).toEqual(['plate.jpg']);
  });

  test('delete removes the equipment and its photos', async () => {
    await harness.storage.projects.delete(project.id, 'delete');
    expect(await harness.storage.equipment.count()).toBe(0);
    expect(await harness.fileStore.listNames('images')).toEqual([]);
  });
});

describe.each([
  ['malformed JSON', `UPDATE rooms SET otherFields = '{' WHERE projectId = 'project'`],
  ['an out-of-range value', `UPDATE rooms SET floorAreaFt2 = -1 WHERE projectId = 'project'`],
  ['a damaged project row', `UPDATE projects SET mode = '', updatedAt = '' WHERE id = 'project'`],
])('a project with %s', (_description, sql) => {
  beforeEach(async () => {
    await harness.storage.projects.save(project);
    await harness.storage.projects.save(createStoredProject({ id: 'other', name: 'Young' }));
    await harness.databaseFile.executeSql(sql);
  });

  test('rejects with UnreadableRecordError', async () => {
    await expect(harness.storage.projects.load(project.id)).rejects.toThrow(UnreadableRecordError);
  });

  test('is listed with the others', async () => {
    const summaries = await harness.storage.projects.listSummaries({ sort: 'name', ...firstPage });
    expect(summaries.map(({ name }) => name)).toEqual(['Miller', 'Young']);
  });

  test('can be deleted', async () => {
    await harness.storage.projects.delete(project.id, 'unlink');
    expect(await harness.storage.projects.count()).toBe(1);
  });
});
