import type { ReactNode } from 'react';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { useStackNavigation } from '../../components/useStackNavigation';
import type { ProjectSummary } from '../../storage/projects/projectSummaries';
import { useShowToast } from '../../store/AppContext';
import { useShareProjectFile } from '../backup/useShareProjectFile';
import { useDuplicateProject } from './useDuplicateProject';

interface ProjectCardMenuProps {
  /** The menu is closed while this is undefined. */
  summary: ProjectSummary | undefined;
  isUnreadable: boolean;
  onDelete: (summary: ProjectSummary) => void;
  onDismiss: () => void;
}

export function ProjectCardMenu({
  summary,
  isUnreadable,
  onDelete,
  onDismiss,
}: ProjectCardMenuProps): ReactNode {
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const openProject = (projectId: string): void => navigation.navigate('Workspace', { projectId });
  const duplicate = useDuplicateProject((copy) =>
    showToast({ message: `Created “${copy.name}”.` }),
  );
  const sharing = useShareProjectFile();
  if (!summary) return sharing.sheet;

  const deleteAction: SheetAction = {
    label: 'Delete',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => onDelete(summary),
  };
  const actions: SheetAction[] = [
    { label: 'Open', icon: 'folder-open-outline', onPress: () => openProject(summary.id) },
    { label: 'Duplicate', icon: 'content-copy', onPress: () => duplicate(summary.id) },
    {
      label: 'Share project file',
      icon: 'share-variant-outline',
      onPress: () => sharing.shareProjectFile(summary),
    },
    deleteAction,
  ];
  return (
    <ActionSheet
      title={summary.name}
      actions={isUnreadable ? [deleteAction] : actions}
      onDismiss={onDismiss}
    />
  );
}
