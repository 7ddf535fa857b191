import { EquipmentDetailScreen } from '../../screens/equipment/EquipmentDetailScreen';
import { EquipmentEditorScreen } from '../../screens/equipment/EquipmentEditorScreen';
import { MaintenanceEntryScreen } from '../../screens/equipment/MaintenanceEntryScreen';

export const equipmentRoutes = {
  EquipmentDetail: EquipmentDetailScreen,
  EquipmentEditor: EquipmentEditorScreen,
  MaintenanceEntry: MaintenanceEntryScreen,
};
