import type { ReactElement } from 'react';

import { useServices } from '../store/AppContext';
import { useTaskRunner } from '../store/useTaskRunner';
import { Chip } from './Chip';
import { Notice } from './Notice';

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

/** Says that the camera or the photo library cannot be used, and links to the system settings. */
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
