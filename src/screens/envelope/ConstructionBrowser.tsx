import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  listConstructionGroups,
  type Construction,
  type ConstructionCategory,
} from '../../catalog/constructions';
import { searchConstructions } from '../../catalog/constructionSearch';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/fields/SearchField';
import { spacing } from '../../theme/metrics';
import { formatCount } from '../../units/formatCount';
import { ConstructionRow } from './ConstructionRow';

export interface ConstructionBrowserProps {
  category: ConstructionCategory;
  selectedNumber?: string;
  onPick: (construction: Construction) => void;
  /** Offered when nothing matches. */
  onChooseCustom?: () => void;
}

const exampleQueries: Record<ConstructionCategory, string> = {
  wall: '2x4 r13 brick',
  roof: 'cathedral r30',
  ceiling: 'r38',
  floor: 'slab r10',
  door: 'wood storm',
  window: 'double low-e vinyl',
  skylight: 'double curb',
};

/** The search field, family chips and results of the construction picker. */
export function ConstructionBrowser({
  category,
  selectedNumber,
  onPick,
  onChooseCustom,
}: ConstructionBrowserProps): ReactElement {
  const [typedQuery, setTypedQuery] = useState('');
  const [group, setGroup] = useState<string>();
  const query = useDeferredValue(typedQuery);
  const matches = useMemo(
    () => searchConstructions({ category, group, query }),
    [category, group, query],
  );
  const listRef = useRef<FlashListRef<Construction>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [matches]);

  const advice = `Try a few words, such as “${exampleQueries[category]}”.`;
  return (
    <>
      <SearchField label="Search constructions" value={typedQuery} onChange={setTypedQuery} />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Family"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.groups}
        contentContainerStyle={styles.groupsContent}
      >
        {[undefined, ...listConstructionGroups(category)].map((label) => (
          <Chip
            key={label ?? 'all'}
            label={label ?? 'All'}
            isSelected={label === group}
            onPress={() => setGroup(label)}
          />
        ))}
      </ScrollView>
      {matches.length === 0 ? (
        <EmptyState drawing="search" title="No construction matches" message={advice}>
          {group && <Button label="Search all families" onPress={() => setGroup(undefined)} />}
          {onChooseCustom && <Button label="Enter my own values" onPress={onChooseCustom} />}
        </EmptyState>
      ) : (
        <FlashList
          ref={listRef}
          data={matches}
          keyExtractor={(construction) => construction.number}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <AppText variant="heading" aria-live="polite">
              {formatCount(matches.length, 'construction')}
            </AppText>
          }
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => (
            <ConstructionRow
              construction={item}
              isSelected={item.number === selectedNumber}
              onPick={onPick}
            />
          )}
        />
      )}
    </>
  );
}

/** The chips scroll to the edges of the sheet. */
const SHEET_PADDING = 20;

const styles = StyleSheet.create({
  groups: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SHEET_PADDING },
  groupsContent: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SHEET_PADDING,
    paddingVertical: spacing.xs,
  },
});
