import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ProgressMeter } from './ProgressMeter';

interface ProgressStateProps {
  title: string;
  message: string;
  fraction: number;
}

export function ProgressState({ title, message, fraction }: ProgressStateProps): ReactElement {
  return (
    <EmptyState drawing="house" title={title} message={message}>
      <ProgressMeter label="Progress" fraction={fraction} />
    </EmptyState>
  );
}
