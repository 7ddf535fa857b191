import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FailureState } from '../../components/FailureState';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useProjectActions } from '../../store/OpenProjectContext';
import type { LiveResult } from '../../store/openProjectStore';

const missingInputStates = {
  missingCity: {
    drawing: 'search',
    title: 'Pick a city',
    message: 'The loads depend on the city’s winter and summer design temperatures.',
    route: 'Setup',
    icon: 'tune',
  },
  noRooms: {
    drawing: 'chart',
    title: 'No loads yet',
    message: 'Measure a room, and its heating and cooling loads appear here.',
    route: 'Rooms',
    icon: 'door-open',
  },
} as const;

interface NoResultStateProps {
  status: Exclude<LiveResult['status'], 'calculated'>;
}

/** Says why the open project has no loads, and leads to the remedy. */
export function NoResultState({ status }: NoResultStateProps): ReactElement {
  const navigation = useStackNavigation();
  const { calculateNow } = useProjectActions();
  if (status === 'failed') {
    return (
      <FailureState
        title="The calculation failed"
        message="Everything you entered is safe on this device. If Retry does not help, undo your last change."
        onRetry={calculateNow}
      />
    );
  }
  const { route, icon, ...content } = missingInputStates[status];
  return (
    <EmptyState {...content}>
      <Button
        label={`Go to ${route}`}
        icon={icon}
        variant="primary"
        onPress={() => navigation.navigate(route)}
      />
    </EmptyState>
  );
}
