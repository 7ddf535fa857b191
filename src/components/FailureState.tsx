import type { PropsWithChildren, ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface FailureStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function FailureState({
  title,
  message = 'Your saved work is safe on this device.',
  onRetry,
  children,
}: FailureStateProps): ReactElement {
  return (
    <EmptyState drawing="warning" title={title} message={message}>
      <Button label="Retry" icon="refresh" variant="primary" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
