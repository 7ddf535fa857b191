import type { IconName } from '../../components/Icon';
import type { EquipmentType } from '../../domain/equipment';
import type { DueState } from '../../domain/serviceStatus';
import type { Tone } from '../../theme/colors';

export const equipmentTypeIcons: Record<EquipmentType, IconName> = {
  furnace: 'fire',
  heatPump: 'heat-pump',
  acCondenser: 'hvac',
  airHandler: 'fan',
  boiler: 'water-boiler',
  waterHeater: 'water',
  other: 'cog',
};

export const dueStateTones: Record<DueState, Tone> = {
  overdue: 'danger',
  dueSoon: 'warning',
  scheduled: 'success',
};
