import { useState, type ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { NumberField, type NumberFieldProps } from '../../components/fields/NumberField';
import { useUnitSystem } from '../../store/AppContext';
import { formatQuantity } from '../../units/formatQuantity';

type SuggestedNumberFieldProps = NumberFieldProps & {
  presets: readonly { value: number; name?: string }[];
};

/** A number field whose common values are one tap away. */
export function SuggestedNumberField({
  presets,
  ...fieldProps
}: SuggestedNumberFieldProps): ReactElement {
  const unitSystem = useUnitSystem();
  const [pressCount, setPressCount] = useState(0);
  const chips = presets.map(({ value, name }) => {
    const quantity = formatQuantity(value, fieldProps.rule.kind, unitSystem);
    return (
      <Chip
        key={value}
        label={name ? `${name} · ${quantity}` : quantity}
        isSelected={value === (fieldProps.value ?? fieldProps.defaultValue)}
        onPress={() => {
          setPressCount(pressCount + 1);
          fieldProps.onChange(value);
        }}
      />
    );
  });
  // The key clears invalid text, also when the preset equals the stored value.
  return <NumberField key={pressCount} {...fieldProps} suggestions={chips.length > 0 && chips} />;
}
