import type { Equipment } from '../../src/domain/equipment';

export function createSampleEquipment(_now: Date): Equipment[] {
  return [];
}
