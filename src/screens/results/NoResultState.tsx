import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FailureState } from '../../components/FailureState';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useProjectActions } from '../../store/OpenProjectContext';
import type { LiveResult } from '../../store/openProjectStore';

interface NoResultStateProps {
  status: Exclude<LiveResult['status'], 'calculated'>;
}

/** Says why the open project has no loads, and leads to the remedy. */
export function NoResultState({ status }: NoResultStateProps): ReactElement {
  const navigation = useStackNavigation();
  const { calculateNow } = useProjectActions();
  switch (status) {
    case 'missingCity':
      return (
        <EmptyState
          drawing="search"
          title="Pick a city"
          message="The loads depend on the city’s winter and summer design temperatures."
        >
          <Button
            label="Go to Setup"
            icon="tune"
            variant="primary"
            onPress={() => navigation.navigate('Setup')}
          />
        </EmptyState>
      );
    case 'noRooms':
      return (
        <EmptyState
          drawing="chart"
          title="No loads yet"
          message="Measure a room, and its heating and cooling loads appear here."
        >
          <Button
            label="Go to Rooms"
            icon="door-open"
            variant="primary"
            onPress={() => navigation.navigate('Rooms')}
          />
        </EmptyState>
      );
    case 'failed':
      return (
        <FailureState
          title="The calculation failed"
          message="Everything you entered is safe on this device. If Retry does not help, undo your last change."
          onRetry={calculateNow}
        />
      );
  }
}
