import type { Project } from '../../domain/project';
import { useShowToast } from '../../store/AppContext';
import { useProjectActions } from '../../store/OpenProjectContext';

/** Returns a function that applies a one-tap edit and recalculates without the debounce. */
export function useAnswerEdit(): (update: (project: Project) => Project) => void {
  const { editProject, calculateNow } = useProjectActions();
  const showToast = useShowToast();
  return (update) => {
    const message = editProject(update);
    if (message === undefined) calculateNow();
    else showToast({ message });
  };
}
