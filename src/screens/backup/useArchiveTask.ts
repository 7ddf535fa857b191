import { useEffect, useState } from 'react';

import { ArchiveError } from '../../storage/archive/archiveError';
import type { ProgressListener } from '../../storage/archive/progress';
import { useServices } from '../../store/AppContext';

type ArchiveTask<Value> = (onProgress: ProgressListener) => Promise<Value>;

type TaskState<Value> =
  | { status: 'running'; fraction: number }
  | { status: 'failed'; error: unknown }
  | { status: 'done'; value: Value };

export type ArchiveTaskStatus<Value> = TaskState<Value> & { retry: () => void };

const initialState = { status: 'running', fraction: 0 } as const;

/**
 * Runs `task` on mount and on `retry`, and reports each failure that is not the refusal of a file.
 * A later value of `task` is ignored, so that a render never repeats an import.
 */
export function useArchiveTask<Value>(task: ArchiveTask<Value>): ArchiveTaskStatus<Value> {
  const { errorReporter } = useServices();
  const [attempt, setAttempt] = useState({ task });
  const [state, setState] = useState<TaskState<Value>>(initialState);

  useEffect(() => {
    attempt
      .task((fraction) => setState({ status: 'running', fraction }))
      .then(
        (value) => setState({ status: 'done', value }),
        (error: unknown) => {
          const isRefusal = error instanceof ArchiveError && error.isRefusal;
          if (!isRefusal) errorReporter.captureException(error);
          setState({ status: 'failed', error });
        },
      );
  }, [attempt, errorReporter]);

  function retry(): void {
    setState(initialState);
    setAttempt({ ...attempt });
  }

  return { ...state, retry };
}
