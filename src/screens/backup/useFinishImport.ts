import { useAppStores, useShowToast } from '../../store/AppContext';
import { useTaskRunner } from '../../store/useTaskRunner';

export const UNFINISHED_IMPORT_TEXT = {
  title: 'An import is not finished',
  message:
    'Its projects and equipment are here, but some photos or settings are not in yet. Free some space on this device, then finish it.',
};

/** Returns a function that applies the photos and preferences of an unfinished import. */
export function useFinishImport(): () => void {
  const { storage, saveQueue, preferencesStore } = useAppStores();
  const showToast = useShowToast();
  const runTask = useTaskRunner();
  return () =>
    runTask('The import could not be finished. Free some space.', async () => {
      await saveQueue.getState().flush();
      await storage.archives.finishImport().finally(preferencesStore.getState().load);
      showToast({ message: 'Import complete' });
    });
}
