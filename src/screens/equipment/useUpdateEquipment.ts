import type { Equipment } from '../../domain/equipment';
import { useAppStores } from '../../store/AppContext';

type UpdateEquipment = (getChanges: (unit: Equipment) => Partial<Equipment>) => Promise<void>;

/** Returns a function that changes the unit as it is stored at that moment, and dates the edit. */
export function useUpdateEquipment(equipmentId: string): UpdateEquipment {
  const { storage } = useAppStores();
  return (getChanges) =>
    storage.equipment.update(equipmentId, (unit) => ({
      ...unit,
      ...getChanges(unit),
      updatedAt: new Date().toISOString(),
    }));
}
