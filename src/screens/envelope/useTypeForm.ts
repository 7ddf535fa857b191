import { useState } from 'react';

import { narrowEditor, type Editor } from '../../components/fields/editor';
import { confirmType } from '../../domain/typeEdits';
import type { RecordEditor } from '../workspace/useRecordEditor';

interface TypeFields {
  constructionNo?: string;
  uFactor?: number;
  isAssumed?: boolean;
}

interface TypeForm<Type, Draft> {
  /** For the page, which saves the type. */
  record: RecordEditor<Type>;
  /** For the fields. Every edit confirms an assumed type. */
  editor: Editor<Draft>;
  isCustom: boolean;
  chooseCustom: () => void;
}

/** `defaults` supplies the fields that every draft has. `convertToCustom` leaves the library. */
export function useTypeForm<Type extends TypeFields, Draft extends Partial<Type>>(
  recordEditor: RecordEditor<Type>,
  defaults: Draft,
  convertToCustom: (draft: Draft) => Draft,
): TypeForm<Type, Draft> {
  const [hasChosenCustom, setHasChosenCustom] = useState(false);
  const { constructionNo, uFactor } = recordEditor.value;
  const isCustom = constructionNo === undefined && (hasChosenCustom || uFactor !== undefined);

  // A construction supplies the name and the figures, so it is the one thing to ask for.
  const lacksConstruction = !isCustom && recordEditor.errors?.uFactor !== undefined;
  const record = lacksConstruction
    ? { ...recordEditor, errors: { constructionNo: 'Pick a construction, or choose Custom' } }
    : recordEditor;
  const editor = narrowEditor<Partial<Type>, Draft>(
    record,
    (type) => ({ ...defaults, ...type }),
    (_, draft) => confirmType(draft),
  );
  return {
    record,
    editor,
    isCustom,
    chooseCustom: () => {
      setHasChosenCustom(true);
      editor.edit(convertToCustom);
    },
  };
}
