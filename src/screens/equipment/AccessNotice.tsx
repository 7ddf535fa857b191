import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { useServices } from '../../store/AppContext';
import { useTaskRunner } from '../../store/useTaskRunner';

const problemTitles = {
  cameraDenied: 'Camera access is off',
  cameraUnavailable: 'The camera is not available',
  libraryDenied: 'Photo access is off',
};
export type AccessProblem = keyof typeof problemTitles;

interface AccessNoticeProps {
  problem: AccessProblem;
  /** What the user can do instead. */
  message: string;
  onDismiss?: () => void;
}

export function AccessNotice({ problem, message, onDismiss }: AccessNoticeProps): ReactElement {
  const { openSystemSettings } = useServices();
  const runTask = useTaskRunner();
  return (
    <Notice tone="warning" title={problemTitles[problem]} message={message}>
      <Chip
        label="Open settings"
        icon="cog-outline"
        onPress={() => runTask('The settings could not be opened.', openSystemSettings)}
      />
      {onDismiss && <Chip label="Dismiss" onPress={onDismiss} />}
    </Notice>
  );
}
