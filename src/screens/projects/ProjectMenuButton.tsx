import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useShowToast } from '../../store/AppContext';
import { useProject } from '../../store/OpenProjectContext';
import { useLayout } from '../../theme/useLayout';
import { RotateHouseSheet } from './RotateHouseSheet';
import { useDuplicateProject } from './useDuplicateProject';

/** The menu of the open project. */
export function ProjectMenuButton({ onOpenSetup }: { onOpenSetup: () => void }): ReactElement {
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { isSplit } = useLayout();
  const projectId = useProject((project) => project.id);
  const projectName = useProject((project) => project.name);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rotate'>();
  const closeSheet = (): void => setOpenSheet(undefined);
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
      label: 'Duplicate',
      help: 'Continue in a copy of this project',
      icon: 'content-copy',
      onPress: () => duplicate(projectId),
    },
  ];
  return (
    <>
      <IconButton icon="dots-vertical" label="Project menu" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet title={projectName} actions={actions} onDismiss={closeSheet} />
      )}
      {openSheet === 'rotate' && <RotateHouseSheet onDismiss={closeSheet} />}
    </>
  );
}
