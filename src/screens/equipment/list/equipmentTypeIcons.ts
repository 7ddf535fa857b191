import type { IconName } from '../../../components/Icon';
import type { EquipmentType } from '../../../domain/equipment';

export const equipmentTypeIcons: Record<EquipmentType, IconName> = {
  furnace: 'fire',
  heatPump: 'heat-pump',
  acCondenser: 'hvac',
  airHandler: 'fan',
  boiler: 'water-boiler',
  waterHeater: 'water',
  other: 'cog',
};
