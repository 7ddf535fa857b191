import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { FailureState } from '../../components/FailureState';
import { SearchField } from '../../components/fields/SearchField';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import type { StorageQuery } from '../../store/useStorageQuery';

export interface SearchableChoice {
  key: string;
  title: string;
  subtitle?: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

interface SearchableChoicesProps {
  searchLabel: string;
  query: Pick<StorageQuery<unknown>, 'status' | 'retry'> & { loadMore?: () => void };
  /** Those that match the text last passed to `onSearch`. */
  choices: readonly SearchableChoice[];
  onSearch: (text: string) => void;
}

/** The body of a full-height `Sheet` that picks one of many stored records. */
export function SearchableChoices({
  searchLabel,
  query,
  choices,
  onSearch,
}: SearchableChoicesProps): ReactElement {
  const [text, setText] = useState('');

  function renderChoices(): ReactElement {
    if (query.status === 'loading') return <LoadingState label="Loading the list" />;
    if (query.status === 'failed') {
      return <FailureState title="The list could not be loaded" onRetry={query.retry} />;
    }
    if (choices.length === 0) {
      return <EmptyState drawing="search" title="No match" message="Try fewer letters." />;
    }
    return (
      <FlashList
        data={choices}
        keyExtractor={({ key }) => key}
        renderItem={({ item: { key, ...rowProps } }) => <ListRow {...rowProps} />}
        ItemSeparatorComponent={Divider}
        onEndReached={query.loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    );
  }

  return (
    <>
      <SearchField
        label={searchLabel}
        value={text}
        onChange={(nextText) => {
          setText(nextText);
          onSearch(nextText);
        }}
      />
      {renderChoices()}
    </>
  );
}
