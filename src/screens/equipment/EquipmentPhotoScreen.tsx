import type { StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';

import { useStackNavigation } from '../../components/useStackNavigation';
import { useTaskRunner } from '../../store/useTaskRunner';
import { PhotoViewer } from './photos/PhotoViewer';
import { useUpdateEquipment } from './useUpdateEquipment';

type EquipmentPhotoProps = StaticScreenProps<{
  equipmentId: string;
  fileNames: string[];
  initialFileName: string;
}>;

/** A stored unit's photos. It is a route because a rotation can unmount the unit's detail. */
export function EquipmentPhotoScreen({ route }: EquipmentPhotoProps): ReactElement {
  const { equipmentId, fileNames, initialFileName } = route.params;
  const navigation = useStackNavigation();
  const runTask = useTaskRunner();
  const updateEquipment = useUpdateEquipment(equipmentId);

  // The viewer renders in a portal, so a transition would slide an empty screen.
  useLayoutEffect(() => navigation.setOptions({ animation: 'none' }), [navigation]);

  function deletePhoto(fileName: string): void {
    runTask('The photo could not be deleted.', () =>
      updateEquipment(({ photoFileNames }) => ({
        photoFileNames: photoFileNames.filter((name) => name !== fileName),
      })),
    );
  }

  return (
    <PhotoViewer
      fileNames={fileNames}
      initialFileName={initialFileName}
      onDelete={deletePhoto}
      onDismiss={navigation.goBack}
    />
  );
}
