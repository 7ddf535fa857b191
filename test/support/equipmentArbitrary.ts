import type fc from 'fast-check';

import { equipmentSchema, type Equipment } from '../../src/domain/equipment';
import { createSchemaArbitrary, type ArbitraryOptions } from './schemaArbitrary';

/** Valid units that are linked to no project. */
export function createEquipmentArbitrary(options: ArbitraryOptions = {}): fc.Arbitrary<Equipment> {
  return createSchemaArbitrary(equipmentSchema, options).map(
    ({ projectId: _projectId, ...unit }) => unit,
  );
}

export const equipmentArbitrary = createEquipmentArbitrary();
