import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FailureState } from '../../../components/FailureState';
import { LoadingState } from '../../../components/LoadingState';
import { useToday } from '../../../store/useToday';
import { LIST_DRAW_DISTANCE, spacing } from '../../../theme/metrics';
import { EquipmentCard } from './EquipmentCard';
import type { EquipmentSummaries } from './useEquipmentSummaries';

interface EquipmentListProps {
  units: EquipmentSummaries;
  emptyState: ReactElement;
  selectedId?: string;
  columnCount?: number;
  onOpen: (equipmentId: string) => void;
}

export function EquipmentList({
  units,
  emptyState,
  selectedId,
  columnCount = 1,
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
      numColumns={columnCount}
      style={styles.list}
      drawDistance={LIST_DRAW_DISTANCE}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <EquipmentCard
            unit={item}
            today={today}
            isSelected={item.id === selectedId}
            onOpen={onOpen}
          />
        </View>
      )}
      onEndReached={units.loadMore}
      // A unit that is added or edited moves to the top, where it must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.md / 2 },
  cell: { flexGrow: 1, paddingHorizontal: spacing.md / 2, paddingBottom: spacing.md },
});
