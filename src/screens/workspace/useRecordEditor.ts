import { useState } from 'react';
import type { z } from 'zod';

import type { Editor } from '../../components/fields/editor';
import type { FieldGroup } from '../../components/fields/FieldGroup';
import { useDraftEditor } from '../../components/fields/useDraftEditor';
import type { Project } from '../../domain/project';
import { useProject, useProjectActions } from '../../store/OpenProjectContext';

interface RecordEditorOptions<T> {
  schema: z.ZodType<T>;
  isNew: boolean;
  /** Called once; only a new record uses the result. */
  createDraft: () => Partial<T>;
  /** Finds the stored record. */
  select: (project: Project) => T | undefined;
  /** Inserts or replaces the record, along with whatever follows from it. */
  apply: (project: Project, record: T) => Project;
}

export interface RecordEditor<T> extends Editor<Partial<T>> {
  isNew: boolean;
  /** True when the stored record is gone, as after its deletion or an undo. */
  isMissing: boolean;
  hasUnsavedChanges: boolean;
  fields: FieldGroup;
  /** Why the project refused the new record. */
  saveError?: string;
  /** Stores a new record. Returns false while the form is incomplete or holds invalid text. */
  save: () => boolean;
}

/** One form for both cases: a stored record saves each valid edit, and a new one waits for Save. */
export function useRecordEditor<T>(options: RecordEditorOptions<T>): RecordEditor<T> {
  const { schema, isNew, createDraft, select, apply } = options;
  const { editProject, revertTyping } = useProjectActions();
  const stored = useProject(select);
  const draft = useDraftEditor(schema, createDraft);
  const [refusal, setRefusal] = useState<{ value: Partial<T>; message: string }>();
  const { fields } = draft;

  if (isNew) {
    return {
      ...draft,
      isNew,
      isMissing: false,
      hasUnsavedChanges: draft.isDirty,
      saveError: refusal?.value === draft.value ? refusal.message : undefined,
      save: () => {
        const record = draft.submit();
        if (record === undefined) return false;
        const message = editProject((project) => apply(project, record));
        if (message !== undefined) setRefusal({ value: draft.value, message });
        return message === undefined;
      },
    };
  }
  return {
    value: stored ?? draft.value,
    isNew,
    isMissing: stored === undefined,
    hasUnsavedChanges: false,
    fields,
    edit: (update, typingId) =>
      editProject((project) => {
        const record = select(project);
        // `editProject` validates the result, and rejects a record that has become partial.
        return record === undefined ? project : apply(project, update(record) as T);
      }, typingId),
    revert: revertTyping,
    save: () => !fields.focusInvalidField(),
  };
}
