import { useState, type ReactElement } from 'react';

import { Column } from '../Column';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import type { ChoiceFieldProps } from './ChoiceField';
import { PickerField } from './PickerField';

/** More choices than fit in view, picked from a sheet. */
export function SelectField<Value>({
  label,
  help,
  error,
  badge,
  placeholder,
  choices,
  value,
  onChange,
}: ChoiceFieldProps<Value> & { placeholder?: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = choices.find((choice) => choice.value === value);
  return (
    <>
      <PickerField
        {...{ label, help, error, badge, placeholder }}
        text={selected?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onDismiss={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label={label}>
            {choices.map((choice) => (
              <ListRow
                key={String(choice.value)}
                title={choice.label}
                subtitle={choice.help}
                isSelected={choice === selected}
                onPress={() => {
                  setIsOpen(false);
                  onChange(choice.value);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
