import type { Equipment, MaintenanceEntry } from '../../src/domain/equipment';

/** A condenser with a complete nameplate, and no project, photo or log. */
export function createUnit(fields: Partial<Equipment> = {}): Equipment {
  return {
    id: 'condenser',
    type: 'acCondenser',
    make: 'Carrier',
    model: '24ACC648',
    serial: '4006A17320',
    capacity: '4 tons',
    refrigerant: 'R-410A',
    installDate: '2006',
    site: '14 Alder Street',
    location: 'Side yard',
    photoFileNames: [],
    maintenanceEntries: [],
    createdAt: '2026-01-02T12:00:00.000Z',
    updatedAt: '2026-01-02T12:00:00.000Z',
    ...fields,
  };
}

/** Listed after `createUnit()`, and at another site. */
export function createFurnace(fields: Partial<Equipment> = {}): Equipment {
  return createUnit({
    id: 'furnace',
    type: 'furnace',
    make: 'Goodman',
    model: 'GMS80804',
    serial: '0910554821',
    capacity: '80,000 Btuh',
    refrigerant: undefined,
    site: '220 Birch Lane',
    location: 'Basement',
    updatedAt: '2026-01-01T12:00:00.000Z',
    ...fields,
  });
}

export function createEntry(fields: Partial<MaintenanceEntry> = {}): MaintenanceEntry {
  return {
    id: 'entry',
    date: '2025-12-15',
    technician: 'Dana Ortiz',
    work: 'Annual service',
    ...fields,
  };
}
