export interface Selection {
  start: number;
  end: number;
}

export const BACKSPACE = '\b';

/** Keys that type several characters, which one backspace removes together. */
const TRAILING_WORD = /\s*(RSI |R-|[a-z]+)$/i;

/** Returns the text and caret index after `key` replaces `selection`. */
export function applyKey(
  text: string,
  selection: Selection,
  key: string,
): { text: string; caret: number } {
  const before = text.slice(0, selection.start);
  const after = text.slice(selection.end);
  let head = before + key;
  if (key === BACKSPACE) {
    const hasSelection = selection.end > selection.start;
    const removedCount = hasSelection ? 0 : (TRAILING_WORD.exec(before)?.[0].length ?? 1);
    head = before.slice(0, Math.max(0, before.length - removedCount));
  }
  return { text: head + after, caret: head.length };
}
