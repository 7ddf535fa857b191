import type { Editor } from '../../components/fields/editor';
import type { Project } from '../../domain/project';
import { useProject, useProjectActions } from '../../store/OpenProjectContext';

/** Edits the open project. Each valid edit saves itself and can be undone. */
export function useProjectEditor(): Editor<Project> {
  const { editProject, revertTyping } = useProjectActions();
  return { value: useProject((project) => project), edit: editProject, revert: revertTyping };
}
