import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import type { Destination, FileDelivery } from './useFileDelivery';

const buttonsByDestination: Record<Destination, { label: string; icon: IconName }> = {
  email: { label: 'Email', icon: 'email-outline' },
  share: { label: 'Share', icon: 'export-variant' },
  save: { label: 'Save to files', icon: 'folder-download-outline' },
};

interface DestinationButtonProps {
  delivery: FileDelivery;
  destination: Destination;
  isPrimary?: boolean;
}

export function DestinationButton({
  delivery: { state, anchorRef, startDelivery },
  destination,
  isPrimary = false,
}: DestinationButtonProps): ReactElement {
  return (
    <Button
      {...buttonsByDestination[destination]}
      ref={destination === 'share' ? anchorRef : undefined}
      variant={isPrimary ? 'primary' : 'outline'}
      isBusy={state.status === 'running' && state.destination === destination}
      isDisabled={state.status === 'running'}
      onPress={() => startDelivery(destination)}
    />
  );
}
