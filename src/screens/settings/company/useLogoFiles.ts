import { useRef } from 'react';

import { useServices } from '../../../store/AppContext';

interface LogoFiles {
  /** Moves a picked PNG into app storage and returns its file name. */
  storeLogo: (sourceUri: string) => Promise<string>;
  /** Call after a save, with the saved logo. A failed deletion is only reported. */
  deleteAllExcept: (keptFileName: string | undefined) => void;
}

/** Tracks the logo files of one editing session. Those of a discarded one go at the next launch. */
export function useLogoFiles(storedFileName: string | undefined): LogoFiles {
  const { createId, errorReporter, fileStore } = useServices();
  const fileNames = useRef(storedFileName === undefined ? [] : [storedFileName]);
  return {
    async storeLogo(sourceUri) {
      const fileName = `logo-${createId()}.png`;
      await fileStore.moveFile(sourceUri, 'images', fileName);
      fileNames.current.push(fileName);
      return fileName;
    },
    deleteAllExcept(keptFileName) {
      for (const fileName of fileNames.current.filter((name) => name !== keptFileName)) {
        fileStore.deleteFile('images', fileName).catch(errorReporter.captureException);
      }
    },
  };
}
