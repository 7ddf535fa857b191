import type { ReactElement } from 'react';

import { IconButton } from '../IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  return (
    <InputBox
      label={label}
      placeholder={label}
      role="searchbox"
      icon="magnify"
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      action={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondaryText"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
