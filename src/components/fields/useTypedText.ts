import { useEffect, useRef, useState } from 'react';

import { useAppStores } from '../../store/AppContext';
import type { TypingId } from '../../store/editHistory';

/** A pause long enough that "0" on the way to "0.05" shows no error. */
const ERROR_DELAY_MS = 500;

export type Interpretation<Value> =
  | { isValid: true; value: Value; suggestions?: string[] }
  | { isValid: false; message?: string; suggestions?: string[] };

interface TypedTextOptions<Value> {
  value: Value;
  format: (value: Value) => string;
  interpret: (text: string, valueBeforeTyping: Value) => Interpretation<Value>;
  isEqual: (first: Value, second: Value) => boolean;
  /** Returns a message to reject the value. */
  onChange: (value: Value, typingId: TypingId) => string | void;
  /** Takes back every change made under `typingId`. */
  onRevert: (typingId: TypingId, valueBeforeTyping: Value) => void;
}

interface Typing<Value> {
  text: string;
  /** The value that the owner holds as a result of this text. */
  expectedValue: Value;
  message?: string;
  suggestions: string[];
}

export interface TypedText {
  text: string;
  /** Whether `text` is the user's own rather than the formatted value. */
  isTyped: boolean;
  isInvalid: boolean;
  /** The message for invalid text, once the user pauses or leaves the field. */
  message?: string;
  suggestions: string[];
  changeText: (text: string) => void;
  endTyping: () => void;
}

/**
 * The text of a field that saves as the user types. Valid text goes to the owner at once. Invalid
 * text stays here, and the owner returns to the value from before the typing began.
 */
export function useTypedText<Value>(options: TypedTextOptions<Value>): TypedText {
  const { value, format, interpret, isEqual, onChange, onRevert } = options;
  const { typingStore } = useAppStores();
  const [typing, setTyping] = useState<Typing<Value>>();
  const [isMessageDue, setIsMessageDue] = useState(false);
  const session = useRef<{ id: TypingId; valueBeforeTyping: Value }>(undefined);

  // A value from elsewhere, such as an undo, replaces the typed text.
  const [previousValue, setPreviousValue] = useState(value);
  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (typing && !isEqual(value, typing.expectedValue)) setTyping(undefined);
  }

  const isInvalid = typing?.message !== undefined;
  useEffect(() => {
    if (typing?.message === undefined) return undefined;
    const timer = setTimeout(() => setIsMessageDue(true), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typing]);

  // A field that unmounts while focused gets no blur event.
  useEffect(
    () => () => {
      if (session.current) typingStore.setState({ isTyping: false });
    },
    [typingStore],
  );

  function changeText(text: string): void {
    const activeSession = session.current ?? { id: Symbol('typing'), valueBeforeTyping: value };
    session.current = activeSession;
    typingStore.setState({ isTyping: true });
    const { id, valueBeforeTyping } = activeSession;
    const result = interpret(text, valueBeforeTyping);
    const message = result.isValid ? (onChange(result.value, id) ?? undefined) : result.message;
    const isAccepted = result.isValid && message === undefined;
    if (!isAccepted) onRevert(id, valueBeforeTyping);
    if (message === undefined) setIsMessageDue(false);
    setTyping({
      text,
      expectedValue: isAccepted ? result.value : valueBeforeTyping,
      message,
      suggestions: result.suggestions ?? [],
    });
  }

  function endTyping(): void {
    session.current = undefined;
    typingStore.setState({ isTyping: false });
    setIsMessageDue(true);
    setTyping((current) =>
      current?.message !== undefined || current?.suggestions.length ? current : undefined,
    );
  }

  return {
    text: typing?.text ?? format(value),
    isTyped: typing !== undefined,
    isInvalid,
    message: isMessageDue ? typing?.message : undefined,
    suggestions: typing && (isMessageDue || !isInvalid) ? typing.suggestions : [],
    changeText,
    endTyping,
  };
}
