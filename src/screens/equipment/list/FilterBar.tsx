import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Column } from '../../../components/Column';
import { SearchField } from '../../../components/fields/SearchField';
import type { CalendarDate } from '../../../domain/calendarDate';
import type { Storage } from '../../../storage/openStorage';
import { useStorageQuery } from '../../../store/useStorageQuery';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { useLayout } from '../../../theme/useLayout';
import { formatNumber } from '../../../units/formatQuantity';
import type { ListFilter } from './listFilter';
import { ScopeSheet } from './ScopeSheet';

const MAX_SCOPE_CHIP_WIDTH = 320;

interface FilterBarProps {
  filter: ListFilter;
  dueSoonLimit: CalendarDate;
  onChange: (filter: ListFilter) => void;
}

export function FilterBar({ filter, dueSoonLimit, onChange }: FilterBarProps): ReactElement {
  const { search, isDueOnly, scope } = filter;
  const { isLargeText } = useTheme();
  const { isSplit, gutter } = useLayout();
  // Chips that do not fit scroll to the edge of the screen, or of the split view's list.
  const overhang = isSplit ? 0 : gutter;
  const [isPickingScope, setIsPickingScope] = useState(false);
  const { data: dueCount } = useStorageQuery(
    'equipment',
    useCallback(
      ({ equipment }: Storage) => equipment.count({ ...scope, dueOnOrBefore: dueSoonLimit }),
      [scope, dueSoonLimit],
    ),
  );
  return (
    <Column gap="sm">
      <SearchField
        label={isLargeText ? 'Search equipment' : 'Search make, model or serial'}
        value={search}
        onChange={(text) => onChange({ ...filter, search: text })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.scroller, { marginHorizontal: -overhang }]}
        contentContainerStyle={[styles.chips, { paddingHorizontal: overhang }]}
      >
        <Chip
          label="All"
          isSelected={!isDueOnly && !scope}
          onPress={() => onChange({ search, isDueOnly: false })}
        />
        <Chip
          label={dueCount ? `Service due · ${formatNumber(dueCount, 0)}` : 'Service due'}
          isSelected={isDueOnly}
          onPress={() => onChange({ ...filter, isDueOnly: !isDueOnly })}
        />
        <View style={styles.scopeChip}>
          <Chip
            label={scope?.label ?? 'Project or site'}
            spokenLabel={scope && `Project or site: ${scope.label}`}
            trailingIcon="chevron-down"
            isSelected={scope ? true : undefined}
            onPress={() => setIsPickingScope(true)}
          />
        </View>
      </ScrollView>
      {isPickingScope && (
        <ScopeSheet
          selectedScope={scope}
          onSelect={(nextScope) => onChange({ ...filter, scope: nextScope })}
          onDismiss={() => setIsPickingScope(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // A ScrollView grows by default, and Yoga would give the bar the height of the list.
  scroller: { flexGrow: 0 },
  chips: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  scopeChip: { maxWidth: MAX_SCOPE_CHIP_WIDTH },
});
