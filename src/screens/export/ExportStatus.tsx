import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import type { Destination, DeliveryState } from './useFileDelivery';

const creationFailure = {
  title: 'The report could not be created',
  message: 'Your project is safe. Check that the device has free space.',
};

const deliveryFailures: Record<Destination, typeof creationFailure> = {
  email: {
    title: 'The mail app could not be opened',
    message: 'Your project is safe. You can also share or save the report.',
  },
  share: {
    title: 'The report could not be shared',
    message: 'Your project is safe. You can also save the report to files.',
  },
  save: {
    title: 'The report could not be saved',
    message: 'Your project is safe. Try another folder, or share the report.',
  },
};

interface ExportStatusProps {
  state: DeliveryState;
  hasMailAccount: boolean;
  onRetry: (destination: Destination) => void;
}

export function ExportStatus({ state, hasMailAccount, onRetry }: ExportStatusProps): ReactElement {
  return (
    <Column aria-live="polite">
      {state.status === 'idle' && !hasMailAccount && (
        <Notice
          tone="neutral"
          message="This device has no mail account. Save the report to files, or share it."
        />
      )}
      {state.status === 'running' && (
        <Notice
          tone="info"
          message={state.step === 'creating' ? 'Creating the report…' : 'The report is ready.'}
        />
      )}
      {state.status === 'delivered' && state.destination === 'save' && (
        <Notice tone="success" message="Saved to the folder you picked." />
      )}
      {state.status === 'failed' && (
        <Notice
          tone="danger"
          {...(state.step === 'creating' ? creationFailure : deliveryFailures[state.destination])}
        >
          <Chip label="Retry" icon="refresh" onPress={() => onRetry(state.destination)} />
        </Notice>
      )}
    </Column>
  );
}
