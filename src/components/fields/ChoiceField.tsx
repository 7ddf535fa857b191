import type { ReactElement } from 'react';

import { Chip } from '../Chip';
import type { Choice } from '../choices';
import { Row } from '../Row';
import { SegmentedControl } from '../SegmentedControl';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';

export interface ChoiceFieldProps<Value> extends FieldLabelProps {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** The labels' total length up to which segments fit one line of a small phone. */
const MAX_SEGMENT_CHARACTER_COUNT = 28;

/** Up to about five choices, all in view: segments when their labels are short, or else chips. */
export function ChoiceField<Value>({
  label,
  help,
  error,
  badge,
  choices,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  const characterCount = choices.reduce((count, choice) => count + choice.label.length, 0);
  const selectedHelp = choices.find((choice) => choice.value === value)?.help;
  return (
    <FieldFrame {...{ label, error, badge }} help={selectedHelp ?? help}>
      {characterCount <= MAX_SEGMENT_CHARACTER_COUNT ? (
        <SegmentedControl {...{ label, choices, value, onChange }} />
      ) : (
        <Row wraps role="radiogroup" aria-label={label}>
          {choices.map((choice) => (
            <Chip
              key={choice.label}
              label={choice.label}
              isSelected={choice.value === value}
              onPress={() => onChange(choice.value)}
            />
          ))}
        </Row>
      )}
    </FieldFrame>
  );
}
