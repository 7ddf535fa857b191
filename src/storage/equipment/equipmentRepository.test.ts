import fc from 'fast-check';

import { equipmentArbitrary } from '../../../test/support/equipmentArbitrary';
import {
  createStorageHarness,
  createStoredProject,
  createStoredUnit,
  firstPage,
  saveUnitWithPhotos,
  type StorageHarness,
} from '../../../test/support/storageHarness';
import type { MaintenanceEntry } from '../../domain/equipment';
import { UnreadableRecordError } from '../storageErrors';
import type { EquipmentRepository } from './equipmentRepository';
import type { EquipmentFilter } from './equipmentSummaries';

let harness: StorageHarness;
let equipment: EquipmentRepository;

beforeEach(async () => {
  harness = await createStorageHarness();
  equipment = harness.storage.equipment;
});

test('any unit loads as it was saved', async () => {
  await fc.assert(
    fc.asyncProperty(equipmentArbitrary, async (generated) => {
      const unit = { ...generated, id: 'unit' };
      await equipment.save(unit);
      expect(await equipment.load('unit')).toStrictEqual(unit);
    }),
  );
});

test('a link to an absent project is refused', async () => {
  await expect(equipment.save(createStoredUnit({ projectId: 'absent' }))).rejects.toThrow(
    'FOREIGN KEY',
  );
});

test('an unreadable unit rejects on load and is still listed', async () => {
  await equipment.save(createStoredUnit());
  await harness.databaseFile.executeSql(`UPDATE equipment SET type = 'unknown'`);
  await expect(equipment.load('unit')).rejects.toThrow(UnreadableRecordError);
  expect(await equipment.listSummaries(firstPage)).toMatchObject([{ id: 'unit', type: 'other' }]);
});

describe('photo files', () => {
  beforeEach(() =>
    saveUnitWithPhotos(harness, createStoredUnit({ photoFileNames: ['a.jpg', 'b.jpg'] })),
  );

  test('a removed photo loses its file', async () => {
    await equipment.save(createStoredUnit({ photoFileNames: ['b.jpg'] }));
    expect(await harness.fileStore.listNames('images')).toEqual(['b.jpg']);
  });

  test('a deleted unit loses its files', async () => {
    await equipment.delete('unit');
    expect(await harness.fileStore.listNames('images')).toEqual([]);
  });

  test('the new photo of an unsaved unit survives the delete of another', async () => {
    await harness.fileStore.writeFile('images', 'unsaved.jpg', 'pixels');
    await equipment.delete('unit');
    expect(await harness.fileStore.listNames('images')).toEqual(['unsaved.jpg']);
  });
});

describe('queries', () => {
  function createEntry(date: string, technician: string, nextDue?: string): MaintenanceEntry {
    return { id: date, date, technician, work: 'Changed filter', nextDue };
  }

  beforeEach(async () => {
    await harness.storage.projects.save(createStoredProject());
    await harness.storage.projects.save(createStoredProject({ id: 'empty' }));
    const units = [
      {
        id: 'trane',
        projectId: 'project',
        serial: 'AB-1234',
        site: 'Oak St',
        maintenanceEntries: [
          createEntry('2026-09-01', 'Dana', '2027-03-01'),
          createEntry('2026-01-01', 'Lee', '2026-07-01'),
        ],
        updatedAt: '2027-01-03T00:00:00.000Z',
      },
      {
        id: 'york',
        make: 'York',
        model: 'YCE48',
        site: 'elm St',
        maintenanceEntries: [createEntry('2026-02-01', 'Sam', '2026-08-01')],
        updatedAt: '2027-01-02T00:00:00.000Z',
      },
      {
        id: 'rheem',
        make: 'Rheem',
        model: '',
        site: 'Oak St',
        maintenanceEntries: [
          createEntry('2026-01-01', 'Lee', '2026-02-01'),
          createEntry('2026-10-01', ''),
        ],
        updatedAt: '2027-01-01T00:00:00.000Z',
      },
    ];
    for (const fields of units) await equipment.save(createStoredUnit(fields));
  });

  test.each<[EquipmentFilter, string[]]>([
    [{}, ['trane', 'york', 'rheem']],
    [{ search: 'yce' }, ['york']],
    [{ search: 'ab1234' }, ['trane']],
    [{ projectId: 'project' }, ['trane']],
    [{ site: 'Oak St', search: 'rheem' }, ['rheem']],
    [{ dueOnOrBefore: '2027-02-28' }, ['york']],
    [{ dueOnOrBefore: '2027-03-01' }, ['york', 'trane']],
  ])('the filter %j lists and counts %j', async (filter, expectedIds) => {
    const summaries = await equipment.listSummaries({ ...filter, ...firstPage });
    expect(summaries.map(({ id }) => id)).toEqual(expectedIds);
    expect(await equipment.count(filter)).toBe(expectedIds.length);
  });

  test('a summary has the dates of the most recent entry and the project', async () => {
    expect(await equipment.listByProject('project')).toMatchObject([
      {
        lastServiceDate: '2026-09-01',
        nextDue: '2027-03-01',
        projectName: 'Miller',
      },
    ]);
  });

  test('findBySerial ignores case and punctuation', async () => {
    expect((await equipment.findBySerial('ab 1234'))?.id).toBe('trane');
  });

  test('findBySerial skips the excluded unit', async () => {
    expect(await equipment.findBySerial('AB-1234', 'trane')).toBeUndefined();
  });

  test('findBySerial does not match blank serial numbers', async () => {
    expect(await equipment.findBySerial(' ')).toBeUndefined();
  });

  test('listSites names each site once, ignoring case in the order', async () => {
    expect(await equipment.listSites()).toEqual(['elm St', 'Oak St']);
  });

  test('listLinkedProjects leaves out projects without equipment', async () => {
    expect(await equipment.listLinkedProjects()).toEqual([{ id: 'project', name: 'Miller' }]);
  });

  test('getLastTechnician skips entries that name none', async () => {
    expect(await equipment.getLastTechnician()).toBe('Dana');
  });
});

describe('update', () => {
  it('applies concurrent changes one after the other', async () => {
    await equipment.save(createStoredUnit());
    await Promise.all([
      equipment.update('unit', (unit) => ({ ...unit, make: 'York' })),
      equipment.update('unit', (unit) => ({ ...unit, serial: 'A100' })),
    ]);
    expect(await equipment.load('unit')).toMatchObject({ make: 'York', serial: 'A100' });
  });

  it('rejects a unit that is not stored', async () => {
    await expect(equipment.update('unit', (unit) => unit)).rejects.toThrow(RangeError);
  });
});

describe('suggestSites', () => {
  beforeEach(async () => {
    for (const [index, site] of ['1 Elm Road', '2 Oak Lane', '3 Elm Court'].entries()) {
      const updatedAt = `2026-01-0${index + 1}T00:00:00.000Z`;
      await equipment.save(createStoredUnit({ id: `unit-${index}`, site, updatedAt }));
    }
  });

  it.each([
    ['', ['3 Elm Court', '2 Oak Lane']],
    ['ELM', ['3 Elm Court', '1 Elm Road']],
    ['2 Oak Lane', []],
  ])('suggests for "%s" the sites %j', async (text, expectedSites) => {
    expect(await equipment.suggestSites(text, 2)).toEqual(expectedSites);
  });
});
