import { useState } from 'react';
import type { z } from 'zod';
import { createStore, useStore } from 'zustand';

import { commitEdit, createHistory, getEditBase, revertTyping } from '../../store/editHistory';
import { useDeferredWhileTyping } from '../../store/useDeferredWhileTyping';
import type { Editor } from './editor';
import { useFieldGroup, useFocusAfterSubmit, type FieldGroup } from './FieldGroup';

export interface DraftEditor<Draft, Valid> extends Editor<Draft> {
  isDirty: boolean;
  /** Pass to the page that holds the fields. */
  fields: FieldGroup;
  /** Returns the valid record, or undefined after showing what is missing or invalid. */
  submit: () => Valid | undefined;
}

function getErrors(schema: z.ZodType, draft: unknown): Record<string, string> {
  const issues = schema.safeParse(draft).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [String(issue.path.at(-1)), issue.message]));
}

/** Edits a record that is stored only when its form is saved. */
export function useDraftEditor<Draft, Valid>(
  schema: z.ZodType<Valid>,
  createDraft: () => Draft,
): DraftEditor<Draft, Valid> {
  const [store] = useState(() => createStore(() => createHistory(createDraft())));
  const history = useStore(store);
  const [submitCount, setSubmitCount] = useState(0);
  const fields = useFieldGroup();
  const value = useDeferredWhileTyping(history.present);
  useFocusAfterSubmit(fields, submitCount);
  return {
    value,
    errors: submitCount > 0 ? getErrors(schema, value) : undefined,
    isDirty: history.past.length > 0,
    fields,
    edit: (update, typingId) => {
      store.setState((state) => commitEdit(state, update(getEditBase(state, typingId)), typingId));
      return undefined;
    },
    revert: (typingId) => store.setState((state) => revertTyping(state, typingId)),
    submit: () => {
      setSubmitCount(submitCount + 1);
      if (fields.focusInvalidField()) return undefined;
      return schema.safeParse(store.getState().present).data;
    },
  };
}
