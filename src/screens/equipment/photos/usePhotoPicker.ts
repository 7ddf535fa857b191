import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { AccessProblem } from '../../../components/AccessNotice';
import type { ImageOptions, ImageSource } from '../../../services/ImagePicker';
import { useServices } from '../../../store/AppContext';
import { useTaskRunner } from '../../../store/useTaskRunner';

/** A nameplate 150 mm wide across half of the frame keeps about 7 px per millimeter. */
const photoOptions: ImageOptions = { maxSidePx: 2048, format: 'jpeg' };

interface PhotoPicker {
  isLibraryDenied: boolean;
  /** Why the last attempt to take a photo failed. */
  cameraProblem: AccessProblem | undefined;
  isBusy: boolean;
  pickPhoto: (source: ImageSource) => void;
}

/** Moves each picked photo into app storage, and passes its file name to `onStored`. */
export function usePhotoPicker(onStored: (fileName: string) => void): PhotoPicker {
  const { imagePicker, fileStore, createId, errorReporter } = useServices();
  const runTask = useTaskRunner();
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);
  const [cameraProblem, setCameraProblem] = useState<AccessProblem>();
  const [isBusy, setIsBusy] = useState(false);

  // The user changes the permission in the system settings, while the app is in the background.
  useEffect(() => {
    function readPermission(): void {
      imagePicker.getLibraryPermission().then(
        (permission) => setIsLibraryDenied(permission === 'denied'),
        (error: unknown) => errorReporter.captureException(error),
      );
    }
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [imagePicker, errorReporter]);

  async function storePhoto(source: ImageSource): Promise<void> {
    setIsBusy(true);
    setCameraProblem(undefined);
    const result = await imagePicker.pickImage(source, photoOptions);
    if (result.status === 'picked') {
      const fileName = `${createId()}.jpg`;
      await fileStore.moveFile(result.uri, 'images', fileName);
      onStored(fileName);
    } else if (result.status === 'unavailable') {
      setCameraProblem('cameraUnavailable');
    } else if (result.status === 'denied') {
      if (source === 'camera') setCameraProblem('cameraDenied');
      else setIsLibraryDenied(true);
    }
  }

  function pickPhoto(source: ImageSource): void {
    runTask('The photo could not be added.', () =>
      storePhoto(source).finally(() => setIsBusy(false)),
    );
  }

  return { isLibraryDenied, cameraProblem, isBusy, pickPhoto };
}
