import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { SearchField } from '../../components/fields/SearchField';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { normalizeSearchText, splitSearchWords } from '../../domain/searchText';

const MAX_UNSEARCHED_CHOICE_COUNT = 10;

export interface TypeChoice {
  id: string;
  name: string;
  detail: string;
  icon: IconName;
  isAssumed?: boolean;
}

interface TypeChoiceListProps {
  choices: readonly TypeChoice[];
  value: string | undefined;
  onSelect: (typeId: string) => void;
}

export function TypeChoiceList({ choices, value, onSelect }: TypeChoiceListProps): ReactElement {
  const [query, setQuery] = useState('');
  const words = splitSearchWords(query);
  const matches = choices.filter((choice) => {
    const text = normalizeSearchText(`${choice.name} ${choice.detail}`);
    return words.every((word) => text.includes(word));
  });
  return (
    <Column gap="sm">
      {choices.length > MAX_UNSEARCHED_CHOICE_COUNT && (
        <SearchField label="Search types" value={query} onChange={setQuery} />
      )}
      {matches.length === 0 && <AppText color="secondaryText">No type matches that.</AppText>}
      <Column role="radiogroup" aria-label="Types">
        {matches.map((choice) => (
          <ListRow
            key={choice.id}
            title={choice.name}
            subtitle={choice.detail}
            icon={choice.icon}
            isSelected={choice.id === value}
            onPress={() => onSelect(choice.id)}
          />
        ))}
      </Column>
    </Column>
  );
}
