import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FailureState } from '../../components/FailureState';
import { useProjectActions } from '../../store/OpenProjectContext';
import type { LiveResult } from '../../store/openProjectStore';

const missingPartTexts = {
  missingCity: {
    title: 'Pick a city first',
    message: 'A report needs the city’s winter and summer design temperatures.',
  },
  noRooms: {
    title: 'Add a room first',
    message: 'A house without rooms has no loads to report.',
  },
};

interface NothingToExportProps {
  status: Exclude<LiveResult['status'], 'calculated'>;
  onComplete: () => void;
}

export function NothingToExport({ status, onComplete }: NothingToExportProps): ReactElement {
  const { calculateNow } = useProjectActions();
  if (status === 'failed') {
    return <FailureState title="The loads could not be calculated" onRetry={calculateNow} />;
  }
  return (
    <EmptyState drawing="chart" {...missingPartTexts[status]}>
      <Button label="Complete the project" variant="primary" onPress={onComplete} />
    </EmptyState>
  );
}
