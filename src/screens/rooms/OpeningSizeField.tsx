import { dequal } from 'dequal/lite';
import { useMemo, type ReactElement } from 'react';

import type { Editor } from '../../components/fields/editor';
import { KeypadField } from '../../components/fields/KeypadField';
import { useTypedText, type Interpretation } from '../../components/fields/useTypedText';
import { getOpeningSize, setOpeningSize, type OpeningSize } from '../../domain/openingEdits';
import { quantityRules } from '../../domain/quantityRules';
import type { Opening } from '../../domain/room';
import { useUnitSystem } from '../../store/AppContext';
import { formatOpeningSize } from '../../units/formatQuantity';
import { parseOpeningSize } from '../../units/parseOpeningSize';
import type { UnitSystem } from '../../units/quantityKinds';

const helpTexts: Record<UnitSystem, string> = {
  IP: 'Width × height, or a trade size such as 3068.',
  SI: 'Width × height, such as 0.9 × 1.2.',
};

function interpretSize(
  text: string,
  unitSystem: UnitSystem,
): Interpretation<OpeningSize | undefined> {
  if (text.trim() === '') return { isValid: true, value: undefined };
  const parsed = parseOpeningSize(text, unitSystem);
  if (!parsed.isValid) return parsed;
  const { widthFt, heightFt } = parsed;
  if (widthFt > quantityRules.length.max || heightFt > quantityRules.height.max) {
    return { isValid: false, message: 'That is too large for an opening' };
  }
  return { isValid: true, value: { widthFt, heightFt } };
}

interface OpeningSizeFieldProps {
  editor: Editor<Partial<Opening>>;
  autoFocus: boolean;
}

export function OpeningSizeField({ editor, autoFocus }: OpeningSizeFieldProps): ReactElement {
  const unitSystem = useUnitSystem();
  const { widthFt, heightFt } = editor.value;
  // `useTypedText` compares the value by identity between renders.
  const size = useMemo(() => getOpeningSize({ widthFt, heightFt }), [widthFt, heightFt]);
  const format = (value: OpeningSize | undefined): string =>
    value ? formatOpeningSize(value.widthFt, value.heightFt, unitSystem) : '';
  const typed = useTypedText({
    value: size,
    format,
    interpret: (text) => interpretSize(text, unitSystem),
    isEqual: dequal,
    onChange: (value, typingId) =>
      editor.edit((opening) => setOpeningSize(opening, value), typingId),
    onRevert: editor.revert,
  });
  return (
    <KeypadField
      label="Size"
      help={helpTexts[unitSystem]}
      kind="length"
      typed={typed}
      reading={typed.isTyped && !typed.isInvalid && size ? `= ${format(size)}` : undefined}
      autoFocus={autoFocus}
    />
  );
}
