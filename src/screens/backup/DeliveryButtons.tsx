import type { ReactElement } from 'react';

import { Column } from '../../components/Column';
import { Grid } from '../../components/Grid';
import { Notice } from '../../components/Notice';
import type { OutgoingFile } from '../../services/Sharer';
import { DestinationButton } from '../export/DestinationButton';
import { useFileDelivery, type Destination } from '../export/useFileDelivery';

const SHARE_FAILURE_MESSAGE = 'The file could not be shared. Try again, or save it to files.';
const SAVE_FAILURE_MESSAGE = 'The file could not be saved there. Try another folder, or share it.';

interface DeliveryButtonsProps {
  /** The title of the share sheet. */
  title: string;
  getFile: () => OutgoingFile | Promise<OutgoingFile>;
  onDelivered?: (destination: Destination) => void;
  /** Leaves the main action of the screen to another button. */
  isSecondary?: boolean;
}

/** Share and Save to files, with their failures. It needs only the services and the theme. */
export function DeliveryButtons({
  title,
  getFile,
  onDelivered,
  isSecondary = false,
}: DeliveryButtonsProps): ReactElement {
  const delivery = useFileDelivery(async (destination) => {
    const file = await getFile();
    return destination === 'share'
      ? { destination, file, title }
      : { destination: 'save', files: [file] };
  }, onDelivered);
  const { state } = delivery;

  return (
    <Column gap="md">
      {state.status === 'failed' && (
        <Notice
          tone="danger"
          message={state.destination === 'share' ? SHARE_FAILURE_MESSAGE : SAVE_FAILURE_MESSAGE}
        />
      )}
      <Grid gap="sm" minItemWidth={150}>
        <DestinationButton delivery={delivery} destination="share" isPrimary={!isSecondary} />
        <DestinationButton delivery={delivery} destination="save" />
      </Grid>
    </Column>
  );
}
