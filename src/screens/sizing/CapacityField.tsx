import type { ReactElement } from 'react';

import { NumberField, type NumberFieldProps } from '../../components/fields/NumberField';
import { quantityRules } from '../../domain/quantityRules';

type CapacityFieldProps = Omit<
  Extract<NumberFieldProps, { isOptional: true }>,
  'isOptional' | 'rule'
>;

/** A manufacturer's capacity. It may stay empty, which leaves its verdict open. */
export function CapacityField(props: CapacityFieldProps): ReactElement {
  return <NumberField {...props} isOptional rule={quantityRules.capacity} />;
}
