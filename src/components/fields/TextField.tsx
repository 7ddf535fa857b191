import { useRef, type ReactElement, type ReactNode } from 'react';
import type { TextInput, View } from 'react-native';

import type { TypingId } from '../../store/editHistory';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { useFieldRegistration } from './FieldGroup';
import { InputBox, type InputBoxProps } from './InputBox';
import { useTypedText } from './useTypedText';

type InputOptions = Pick<
  InputBoxProps,
  'placeholder' | 'multiline' | 'autoCapitalize' | 'autoFocus' | 'inputMode' | 'action'
>;

interface TextFieldProps extends FieldLabelProps, InputOptions {
  value: string | undefined;
  /** Returns a message to reject the text, which then stays in the field. */
  onChange: (text: string, typingId: TypingId) => string | void;
  /** Takes back the changes of one typed value. By default `onChange` receives the old value. */
  onRevert?: (typingId: TypingId) => void;
  suggestions?: ReactNode;
}

export function TextField({
  label,
  help,
  error,
  badge,
  suggestions,
  value = '',
  onChange,
  onRevert,
  ...inputOptions
}: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const frameRef = useRef<View>(null);
  const typed = useTypedText({
    value,
    format: (text) => text,
    interpret: (text) => ({ isValid: true, value: text }),
    isEqual: Object.is,
    onChange,
    onRevert: onRevert ?? ((typingId, text) => onChange(text, typingId)),
  });
  const message = typed.message ?? error;
  const { focusNext, reportFocus } = useFieldRegistration(inputRef, typed.isInvalid || !!error);
  return (
    <FieldFrame ref={frameRef} {...{ label, help, badge, suggestions }} error={message}>
      <InputBox
        {...inputOptions}
        inputRef={inputRef}
        label={label}
        hasError={message !== undefined}
        value={typed.text}
        autoCorrect={inputOptions.multiline === true}
        onChangeText={typed.changeText}
        onFocus={() => reportFocus(frameRef.current)}
        onBlur={() => {
          reportFocus(null);
          typed.endTyping();
        }}
        {...(!inputOptions.multiline && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: focusNext,
        })}
      />
    </FieldFrame>
  );
}
