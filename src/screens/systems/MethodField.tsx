import type { ReactElement } from 'react';

import type { ChoiceFieldProps } from '../../components/fields/ChoiceField';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { SegmentedControl } from '../../components/SegmentedControl';

/** Selects the fields below it. Always segments, which sets it apart from chips that are values. */
export function MethodField<Value>({
  label,
  help,
  ...controlProps
}: Omit<ChoiceFieldProps<Value>, 'error' | 'badge'>): ReactElement {
  return (
    <FieldFrame {...{ label, help }}>
      <SegmentedControl label={label} {...controlProps} />
    </FieldFrame>
  );
}
