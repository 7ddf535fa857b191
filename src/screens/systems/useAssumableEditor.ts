import { narrowEditor, type Editor } from '../../components/fields/editor';
import type { AssumableInput, Project } from '../../domain/project';
import { confirmInput } from '../../domain/systemEdits';
import { useProjectEditor } from '../workspace/useProjectEditor';

/** Edits the open project. Every edit also confirms `input`. */
export function useAssumableEditor(input: AssumableInput): Editor<Project> {
  return narrowEditor(
    useProjectEditor(),
    (project) => project,
    (_, project) => confirmInput(project, input),
  );
}
