import { useEffect, useId, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { TextInput, View } from 'react-native';

import type { QuantityKind } from '../../units/quantityKinds';
import { Chip } from '../Chip';
import { applyKey, type Selection } from '../keypad/applyKey';
import { useKeypadStore } from '../keypad/keypadStore';
import { useHiddenSystemKeyboard } from '../keypad/useHiddenSystemKeyboard';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { useFieldRegistration } from './FieldGroup';
import { InputBox } from './InputBox';
import type { TypedText } from './useTypedText';

/**
 * Android reports back each caret that a key sets, and the report can arrive after the next key.
 * A selection event this soon after a key is such a report, and would transpose digits.
 */
const SELECTION_ECHO_WINDOW_MS = 500;

export interface KeypadFieldProps extends FieldLabelProps {
  /** Selects the keys beside the digits. */
  kind: QuantityKind;
  typed: TypedText;
  /** How the typed text was read, such as "= 13.5 ft". */
  reading?: string;
  unit?: string;
  placeholder?: string;
  autoFocus?: boolean;
  /** Chips that offer common values. */
  suggestions?: ReactNode;
  /** Places controls around the input box. */
  renderBox?: (box: ReactElement) => ReactElement;
}

function renderBoxAlone(box: ReactElement): ReactElement {
  return box;
}

/** A text input that opens the app's keypad. A hardware keyboard and paste work as usual. */
export function KeypadField({
  label,
  help,
  error,
  badge,
  kind,
  typed,
  reading,
  suggestions,
  renderBox = renderBoxAlone,
  ...inputOptions
}: KeypadFieldProps): ReactElement {
  const fieldId = useId();
  const keypadStore = useKeypadStore();
  const inputRef = useRef<TextInput>(null);
  const frameRef = useRef<View>(null);
  const selection = useRef<Selection>({ start: 0, end: 0 });
  const selectionFrame = useRef(0);
  const lastKeyTimeMs = useRef(0);
  const [requestedSelection, setRequestedSelection] = useState<Selection>();
  const [isFocused, setIsFocused] = useState(false);
  const { focusNext, reportFocus } = useFieldRegistration(inputRef, typed.isInvalid || !!error);
  const message = typed.isInvalid ? typed.message : error;

  useHiddenSystemKeyboard(isFocused);
  useEffect(() => {
    if (!isFocused) return;
    keypadStore.getState().attach({
      fieldId,
      label,
      kind,
      reading: reading ? `${typed.text} ${reading}` : '',
      pressNext: focusNext,
      pressKey: (key) => {
        cancelAnimationFrame(selectionFrame.current);
        lastKeyTimeMs.current = Date.now();
        const { text, caret } = applyKey(typed.text, selection.current, key);
        selection.current = { start: caret, end: caret };
        setRequestedSelection(selection.current);
        typed.changeText(text);
      },
    });
  });
  useEffect(
    () => (isFocused ? () => keypadStore.getState().detach(fieldId) : undefined),
    [isFocused, keypadStore, fieldId],
  );

  /** iOS applies `selectTextOnFocus` only to a focus from code, so a tap needs this as well. */
  function selectAllText(): void {
    const wholeText = { start: 0, end: typed.text.length };
    selection.current = wholeText;
    selectionFrame.current = requestAnimationFrame(() => {
      selection.current = wholeText;
      setRequestedSelection(wholeText);
    });
  }

  const corrections = typed.suggestions.map((text) => (
    <Chip
      key={text}
      label={`Use ${text}`}
      onPress={() => {
        typed.changeText(text);
        typed.endTyping();
      }}
    />
  ));
  return (
    <FieldFrame
      ref={frameRef}
      {...{ label, badge }}
      help={reading ?? help}
      error={message}
      suggestions={corrections.length > 0 ? corrections : suggestions}
    >
      {renderBox(
        <InputBox
          {...inputOptions}
          inputRef={inputRef}
          label={label}
          accessibilityHint={inputOptions.unit}
          hasError={message !== undefined}
          value={typed.text}
          selection={requestedSelection}
          showSoftInputOnFocus={false}
          disableKeyboardShortcuts
          // Android selects again on a later layout pass, which would let a key replace typed text.
          selectTextOnFocus={!(isFocused && typed.isTyped)}
          autoCapitalize="none"
          autoCorrect={false}
          submitBehavior="submit"
          onSubmitEditing={focusNext}
          onChangeText={(text) => {
            cancelAnimationFrame(selectionFrame.current);
            lastKeyTimeMs.current = 0;
            setRequestedSelection(undefined);
            typed.changeText(text);
          }}
          onSelectionChange={(event) => {
            if (Date.now() - lastKeyTimeMs.current < SELECTION_ECHO_WINDOW_MS) return;
            selection.current = event.nativeEvent.selection;
            setRequestedSelection(undefined);
          }}
          onFocus={() => {
            selectAllText();
            setIsFocused(true);
            reportFocus(frameRef.current);
          }}
          onBlur={() => {
            cancelAnimationFrame(selectionFrame.current);
            setRequestedSelection(undefined);
            setIsFocused(false);
            reportFocus(null);
            typed.endTyping();
          }}
        />,
      )}
    </FieldFrame>
  );
}
