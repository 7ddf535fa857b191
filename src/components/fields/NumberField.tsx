import type { ReactElement } from 'react';

import type { QuantityRule } from '../../domain/quantityRules';
import { readQuantity } from '../../domain/readQuantity';
import { useUnitSystem } from '../../store/AppContext';
import type { TypingId } from '../../store/editHistory';
import { getUnitLabel } from '../../units/conversions';
import { describeReading, formatEditableQuantity } from '../../units/formatQuantity';
import { KeypadField, type KeypadFieldProps } from './KeypadField';
import { useTypedText, type Interpretation } from './useTypedText';

type FrameOptions = Omit<KeypadFieldProps, 'kind' | 'typed' | 'reading' | 'unit'>;

/** Returns a message to reject the value, whose text then stays in the field. */
type ChangeHandler<Value> = (value: Value, typingId?: TypingId) => string | void;

export type NumberFieldProps = FrameOptions & {
  rule: QuantityRule;
  /** In IP. It must echo what `onChange` received; pass a default as `defaultValue` instead. */
  value: number | undefined;
  /** What applies while an optional field is empty, shown as its placeholder. */
  defaultValue?: number;
  /** Takes back the changes of one typed value. By default `onChange` receives the old value. */
  onRevert?: (typingId: TypingId) => void;
} & (
    | { isOptional?: false; onChange: ChangeHandler<number> }
    | { isOptional: true; onChange: ChangeHandler<number | undefined> }
  );

/** Tolerates the rounding of an owner that stores the value in another scale. */
function isSameNumber(first: number | undefined, second: number | undefined): boolean {
  if (first === undefined || second === undefined) return first === second;
  return Math.abs(first - second) <= 1e-9 * Math.max(1, Math.abs(first));
}

/** The one input for numbers. It reads and shows the user's unit system, and reports IP. */
export function NumberField(props: NumberFieldProps): ReactElement {
  const { rule, value, defaultValue, isOptional, onChange, onRevert, ...frameOptions } = props;
  const unitSystem = useUnitSystem();

  function format(number: number | undefined): string {
    return number === undefined ? '' : formatEditableQuantity(number, rule.kind, unitSystem);
  }

  function interpret(text: string, before: number | undefined): Interpretation<number | undefined> {
    if (text.trim() !== '') return readQuantity(text, rule, unitSystem);
    if (isOptional) return { isValid: true, value: undefined };
    return { isValid: false, message: before === undefined ? undefined : `Enter ${rule.noun}` };
  }

  function commit(number: number | undefined, typingId: TypingId): string | void {
    if (isOptional) return onChange(number, typingId);
    if (number !== undefined) return onChange(number, typingId);
  }

  const typed = useTypedText({
    value,
    format,
    interpret,
    isEqual: isSameNumber,
    onChange: commit,
    onRevert: onRevert ?? ((typingId, number) => commit(number, typingId)),
  });
  const hasReading = typed.isTyped && !typed.isInvalid && typed.text !== '' && value !== undefined;
  const placeholder = frameOptions.placeholder ?? format(defaultValue);
  const isUnitInText = /[a-z′″'"%°]/i.test(typed.text);
  return (
    <KeypadField
      {...frameOptions}
      kind={rule.kind}
      typed={typed}
      reading={hasReading ? describeReading(typed.text, value, rule.kind, unitSystem) : undefined}
      unit={isUnitInText ? undefined : getUnitLabel(rule.kind, unitSystem)}
      placeholder={placeholder}
    />
  );
}
