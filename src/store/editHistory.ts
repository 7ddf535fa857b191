import { dequal } from 'dequal/lite';

export const MAX_UNDO_STEP_COUNT = 200;

/** Identifies the keystrokes of one typed value, from the first until the field loses focus. */
export type TypingId = symbol;

export interface EditHistory<T> {
  present: T;
  past: readonly T[];
  future: readonly T[];
  /** Set while the last step is a value that is still being typed. */
  typingId: TypingId | undefined;
}

export function createHistory<T>(present: T): EditHistory<T> {
  return { present, past: [], future: [], typingId: undefined };
}

/** Removes the last step if `typingId` made it, leaving nothing to redo. */
export function revertTyping<T>(history: EditHistory<T>, typingId?: TypingId): EditHistory<T> {
  if (typingId === undefined || typingId !== history.typingId) return history;
  return { ...undoEdit(history), future: history.future };
}

/** Returns the value that an edit starts from, so that no prefix of a typed value has an effect. */
export function getEditBase<T>(history: EditHistory<T>, typingId?: TypingId): T {
  return revertTyping(history, typingId).present;
}

/** Adds a step, or replaces the last one if `typingId` made it. An equal value adds none. */
export function commitEdit<T>(
  history: EditHistory<T>,
  next: T,
  typingId?: TypingId,
): EditHistory<T> {
  const base = revertTyping(history, typingId);
  if (dequal(next, base.present)) return base;
  const past = [...base.past, base.present].slice(-MAX_UNDO_STEP_COUNT);
  return { present: next, past, future: [], typingId };
}

export function undoEdit<T>(history: EditHistory<T>): EditHistory<T> {
  const previous = history.past.at(-1);
  if (previous === undefined) return history;
  return {
    present: previous,
    past: history.past.slice(0, -1),
    future: [history.present, ...history.future],
    typingId: undefined,
  };
}

export function redoEdit<T>(history: EditHistory<T>): EditHistory<T> {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { present: next, past: [...history.past, history.present], future, typingId: undefined };
}
