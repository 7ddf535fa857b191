import type { ReactElement } from 'react';

import { narrowEditor } from '../../components/fields/editor';
import { DuctAreaFields } from '../systems/DuctAreaFields';
import { DuctFields } from '../systems/DuctFields';
import { useAssumableEditor } from '../systems/useAssumableEditor';

/** The duct areas of the open project, or all duct fields once an undo has removed its ducts. */
export function ServedAreaFields(): ReactElement {
  const editor = useAssumableEditor('ducts');
  const { ducts } = editor.value;
  if (!ducts) return <DuctFields />;
  const ductsEditor = narrowEditor(
    editor,
    (project) => project.ducts ?? ducts,
    (project, nextDucts) => ({ ...project, ducts: nextDucts }),
  );
  return <DuctAreaFields editor={ductsEditor} />;
}
