import { useCallback } from 'react';

import { useServices, useShowToast } from './AppContext';

/**
 * Returns a function that runs an asynchronous action. When the action rejects, the error is
 * reported and the user sees `failureMessage` with Retry.
 */
export function useTaskRunner(): (failureMessage: string, task: () => Promise<unknown>) => void {
  const { errorReporter } = useServices();
  const showToast = useShowToast();
  return useCallback(
    (failureMessage, task) => {
      function runTask(): void {
        task().catch((error: unknown) => {
          errorReporter.captureException(error);
          showToast({ message: failureMessage, action: { label: 'Retry', onPress: runTask } });
        });
      }
      runTask();
    },
    [errorReporter, showToast],
  );
}
