import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useShowToast } from '../../store/AppContext';
import { useProject } from '../../store/OpenProjectContext';
import { useLayout } from '../../theme/useLayout';
import { useShareProjectFile } from '../backup/useShareProjectFile';
import { LinkedEquipmentSheet } from '../equipment/LinkedEquipmentSheet';
import { RotateHouseSheet } from './RotateHouseSheet';
import { useDuplicateProject } from './useDuplicateProject';

/** The menu of the open project. */
export function ProjectMenuButton({ onOpenSetup }: { onOpenSetup: () => void }): ReactElement {
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { isSplit } = useLayout();
  const projectId = useProject((project) => project.id);
  const projectName = useProject((project) => project.name);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rotate' | 'equipment'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const sharing = useShareProjectFile();
  const duplicate = useDuplicateProject((copy) => {
    navigation.replace('Workspace', { projectId: copy.id });
    showToast({ message: `Created “${copy.name}”.` });
  });

  const setupAction: SheetAction = {
    label: 'Setup',
    help: 'Name, city, design conditions and mode',
    icon: 'tune',
    onPress: onOpenSetup,
  };
  const actions: SheetAction[] = [
    // The split view has a Setup button in its header.
    ...(isSplit ? [] : [setupAction]),
    {
      label: 'Rotate house',
      help: 'Turn every room in 45° steps',
      icon: 'compass-outline',
      onPress: () => setOpenSheet('rotate'),
    },
    {
      label: 'Linked equipment',
      help: 'The units recorded at this job',
      icon: 'hvac',
      onPress: () => setOpenSheet('equipment'),
    },
    {
      label: 'Duplicate',
      help: 'Continue in a copy of this project',
      icon: 'content-copy',
      onPress: () => duplicate(projectId),
    },
    {
      label: 'Share project file',
      help: 'To open on another device',
      icon: 'share-variant-outline',
      onPress: () => sharing.shareProjectFile({ id: projectId, name: projectName }),
    },
  ];
  return (
    <>
      <IconButton icon="dots-vertical" label="Project menu" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet title={projectName} actions={actions} onDismiss={closeSheet} />
      )}
      {openSheet === 'rotate' && <RotateHouseSheet onDismiss={closeSheet} />}
      {openSheet === 'equipment' && (
        <LinkedEquipmentSheet projectId={projectId} onDismiss={closeSheet} />
      )}
      {sharing.sheet}
    </>
  );
}
