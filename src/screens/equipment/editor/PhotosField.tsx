import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { EquipmentFormValues } from '../../../domain/equipmentForm';
import { useAppStores } from '../../../store/AppContext';
import { PhotoGrid } from '../photos/PhotoGrid';
import { PhotoViewer } from '../photos/PhotoViewer';

/** A stored photo's file stays until Save, so cancelling the form loses none. */
export function PhotosField(): ReactElement {
  const { storage } = useAppStores();
  const { getValues } = useFormContext<EquipmentFormValues>();
  const { field } = useController<EquipmentFormValues, 'photoFileNames'>({
    name: 'photoFileNames',
  });
  const [viewedFileName, setViewedFileName] = useState<string>();
  const addedFileNames = useRef<string[]>([]);

  // However the form closes, the files that it added and no saved unit refers to are deleted.
  useEffect(() => {
    const fileNames = addedFileNames.current;
    return () => void storage.equipment.deleteUnusedPhotos(fileNames);
  }, [storage]);

  return (
    <>
      <PhotoGrid
        fileNames={field.value}
        onAdd={(fileName) => {
          addedFileNames.current.push(fileName);
          field.onChange([...getValues('photoFileNames'), fileName]);
        }}
        onView={setViewedFileName}
      />
      {viewedFileName !== undefined && (
        <PhotoViewer
          fileNames={field.value}
          initialFileName={viewedFileName}
          onDelete={(fileName) => field.onChange(field.value.filter((name) => name !== fileName))}
          onDismiss={() => setViewedFileName(undefined)}
        />
      )}
    </>
  );
}
