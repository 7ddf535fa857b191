import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { FailureState } from '../../../components/FailureState';
import { LoadingState } from '../../../components/LoadingState';
import { useToday } from '../../../store/useToday';
import { EquipmentCard } from './EquipmentCard';
import type { EquipmentSummaries } from './useEquipmentSummaries';

interface EquipmentListProps {
  units: EquipmentSummaries;
  emptyState: ReactElement;
  selectedId?: string;
  onOpen: (equipmentId: string) => void;
}

export function EquipmentList({
  units,
  emptyState,
  selectedId,
  onOpen,
}: EquipmentListProps): ReactElement {
  const today = useToday();
  if (units.status === 'loading') return <LoadingState label="Loading equipment" />;
  if (units.status === 'failed') {
    return <FailureState title="Equipment could not be loaded" onRetry={units.retry} />;
  }
  if (units.data.length === 0) return emptyState;
  return (
    <FlashList
      data={units.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <EquipmentCard
          unit={item}
          today={today}
          isSelected={item.id === selectedId}
          onOpen={onOpen}
        />
      )}
      onEndReached={units.loadMore}
      // A unit that is added or edited moves to the top, where it must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
