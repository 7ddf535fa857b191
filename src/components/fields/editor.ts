import type { TypingId } from '../../store/editHistory';

/** What a form edits: the open project, a part of it, or a draft that is not stored yet. */
export interface Editor<T> {
  value: T;
  /**
   * Returns a message when the result is rejected. Edits that share a `typingId` are one step:
   * each applies to the value from before the first of them.
   */
  edit: (update: (value: T) => T, typingId?: TypingId) => string | undefined;
  revert: (typingId: TypingId) => void;
  /** Messages by property name, for what a draft still lacks after the user pressed Save. */
  errors?: Readonly<Record<string, string>>;
}

interface FieldBinding<Current, Next> {
  value: Current;
  onChange: (value: Next, typingId?: TypingId) => string | undefined;
  onRevert: (typingId: TypingId) => void;
  error?: string;
}

/** The props that connect a field to one property. */
export function bindField<T, Key extends keyof T & string>(
  editor: Editor<T>,
  key: Key,
): FieldBinding<T[Key], T[Key]> {
  return bindUpdate(editor, key, (record, value: T[Key]) => ({ ...record, [key]: value }));
}

/** Like `bindField`, for a change that also affects other properties. */
export function bindUpdate<T, Key extends keyof T & string, Next>(
  editor: Editor<T>,
  key: Key,
  update: (record: T, value: Next) => T,
): FieldBinding<T[Key], Next> {
  return {
    value: editor.value[key],
    onChange: (value, typingId) => editor.edit((record) => update(record, value), typingId),
    onRevert: editor.revert,
    error: editor.errors?.[key],
  };
}

/** Returns an editor of one part of `editor`'s value. */
export function narrowEditor<T, Part>(
  editor: Editor<T>,
  select: (whole: T) => Part,
  replace: (whole: T, part: Part) => T,
): Editor<Part> {
  return {
    ...editor,
    value: select(editor.value),
    edit: (update, typingId) =>
      editor.edit((whole) => replace(whole, update(select(whole))), typingId),
  };
}
