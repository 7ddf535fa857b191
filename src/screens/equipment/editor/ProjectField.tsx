import { useCallback, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { PickerField } from '../../../components/fields/PickerField';
import { equipmentFieldLabels } from '../../../domain/equipment';
import type { EquipmentFormValues } from '../../../domain/equipmentForm';
import type { Storage } from '../../../storage/openStorage';
import { useAppStores } from '../../../store/AppContext';
import { useStorageQuery } from '../../../store/useStorageQuery';
import { useTaskRunner } from '../../../store/useTaskRunner';
import { NO_PROJECT_LABEL, ProjectSheet } from './ProjectSheet';

/** Links a project, and fills the site from it unless the user entered another. */
export function ProjectField(): ReactElement {
  const { storage } = useAppStores();
  const runTask = useTaskRunner();
  const { control, getValues, setValue } = useFormContext<EquipmentFormValues>();
  const projectId = useWatch({ control, name: 'projectId' });
  const [isPicking, setIsPicking] = useState(false);
  const { data: linkedProject } = useStorageQuery(
    'projects',
    useCallback(({ equipment }: Storage) => equipment.loadLinkedProject(projectId), [projectId]),
  );

  async function linkProject(nextProjectId: string | undefined): Promise<void> {
    const project = await storage.equipment.loadLinkedProject(nextProjectId);
    setValue('projectId', project?.id, { shouldDirty: true });
    const site = getValues('site')?.trim();
    const isSiteReplaceable = !site || site === linkedProject?.siteText.trim();
    if (project?.siteText && isSiteReplaceable) {
      setValue('site', project.siteText, { shouldDirty: true });
    }
  }

  return (
    <>
      <PickerField
        label={equipmentFieldLabels.projectId}
        placeholder={NO_PROJECT_LABEL}
        text={linkedProject?.name}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ProjectSheet
          selectedId={projectId}
          onSelect={(id) => runTask('The project could not be linked.', () => linkProject(id))}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
