import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import type { EquipmentFields } from '../../domain/equipmentForm';
import type { Storage } from '../../storage/openStorage';
import { EquipmentForm } from './editor/EquipmentForm';
import type { EquipmentPreset } from './equipmentNavigation';
import { FormLoader } from './FormLoader';

type EquipmentEditorProps = StaticScreenProps<{
  equipmentId: string;
  isNew?: boolean;
  preset?: EquipmentPreset;
}>;

export function EquipmentEditorScreen({ route }: EquipmentEditorProps): ReactElement {
  const { equipmentId, isNew = false, preset } = route.params;
  const title = isNew ? 'New equipment' : 'Edit equipment';
  const loadFields = useCallback(
    async ({ equipment }: Storage): Promise<Partial<EquipmentFields>> => {
      if (isNew) {
        const project = await equipment.loadLinkedProject(preset?.projectId);
        return { ...preset, projectId: project?.id, site: preset?.site ?? project?.siteText };
      }
      const unit = await equipment.load(equipmentId);
      if (!unit) throw new RangeError(`No equipment is stored with id ${equipmentId}`);
      return unit;
    },
    [equipmentId, isNew, preset],
  );
  return (
    <FormLoader
      key={equipmentId}
      title={title}
      load={loadFields}
      renderForm={(fields) => (
        <EquipmentForm {...{ title, equipmentId, isNew }} initialFields={fields} />
      )}
    />
  );
}
