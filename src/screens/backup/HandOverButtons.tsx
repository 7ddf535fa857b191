import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Grid } from '../../components/Grid';
import { Notice } from '../../components/Notice';
import type { OutgoingFile } from '../../services/Sharer';
import { useServices } from '../../store/AppContext';
import { useShareAnchor } from '../export/useShareAnchor';

export type HandOverMethod = 'share' | 'save';

const failureMessages: Record<HandOverMethod, string> = {
  share: 'The file could not be shared. Try again, or save it to files.',
  save: 'The file could not be saved there. Try another folder, or share it.',
};

interface HandOverButtonsProps {
  /** The title of the share sheet. */
  title: string;
  getFile: () => OutgoingFile | Promise<OutgoingFile>;
  /** Not called for a cancelled save. A cancelled share cannot be told from a completed one. */
  onHandOver?: (method: HandOverMethod) => void;
  /** Leaves the main action of the screen to another button. */
  isSecondary?: boolean;
}

/** Share and Save to files, with their failures. It needs only the services and the theme. */
export function HandOverButtons({
  title,
  getFile,
  onHandOver,
  isSecondary = false,
}: HandOverButtonsProps): ReactElement {
  const { sharer, fileSaver, errorReporter } = useServices();
  const { anchorRef, measureAnchor } = useShareAnchor();
  const [activeMethod, setActiveMethod] = useState<HandOverMethod>();
  const [failedMethod, setFailedMethod] = useState<HandOverMethod>();

  async function handOverFile(method: HandOverMethod): Promise<void> {
    const file = await getFile();
    if (method === 'share') await sharer.shareFile(file, { title, anchor: measureAnchor() });
    else if ((await fileSaver.saveFiles([file])) === 'cancelled') return;
    onHandOver?.(method);
  }

  function startHandOver(method: HandOverMethod): void {
    setActiveMethod(method);
    setFailedMethod(undefined);
    handOverFile(method)
      .catch((error: unknown) => {
        errorReporter.captureException(error);
        setFailedMethod(method);
      })
      .finally(() => setActiveMethod(undefined));
  }

  return (
    <Column gap="md">
      {failedMethod && <Notice tone="danger" message={failureMessages[failedMethod]} />}
      <Grid minItemWidth={150}>
        <Button
          label="Save to files"
          icon="folder-download-outline"
          isBusy={activeMethod === 'save'}
          isDisabled={activeMethod !== undefined}
          onPress={() => startHandOver('save')}
        />
        <Button
          ref={anchorRef}
          label="Share"
          icon="share-variant"
          variant={isSecondary ? 'outline' : 'primary'}
          isBusy={activeMethod === 'share'}
          isDisabled={activeMethod !== undefined}
          onPress={() => startHandOver('share')}
        />
      </Grid>
    </Column>
  );
}
