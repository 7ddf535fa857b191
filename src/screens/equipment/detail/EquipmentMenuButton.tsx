import { useState, type ReactElement } from 'react';

import { ActionSheet } from '../../../components/ActionSheet';
import { OutlinedIconButton } from '../../../components/OutlinedIconButton';
import { formatEquipmentName, type Equipment } from '../../../domain/equipment';
import { useAddEquipment } from '../equipmentNavigation';
import { DeleteEquipmentDialog } from './DeleteEquipmentDialog';

/** The actions on a unit other than Edit and Share. */
export function EquipmentMenuButton({ unit }: { unit: Equipment }): ReactElement {
  const { id, projectId, site } = unit;
  const addEquipment = useAddEquipment();
  const [overlay, setOverlay] = useState<'menu' | 'deletion'>();
  const closeOverlay = (): void => setOverlay(undefined);
  const name = formatEquipmentName(unit);
  return (
    <>
      <OutlinedIconButton
        icon="dots-horizontal"
        label="More actions"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ActionSheet
          title={name}
          actions={[
            {
              label: site ? 'Add another at this site' : 'Add another unit',
              icon: 'plus',
              onPress: () => addEquipment({ projectId, site }),
            },
            {
              label: 'Delete unit',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => setOverlay('deletion'),
            },
          ]}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'deletion' && (
        <DeleteEquipmentDialog equipmentId={id} name={name} onDismiss={closeOverlay} />
      )}
    </>
  );
}
