import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { Column } from '../../components/Column';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStackNavigation } from '../../components/useStackNavigation';
import { EquipmentDetail } from './detail/EquipmentDetail';
import { returnToSplitView, useIsAboveSplitView } from './equipmentNavigation';

export function EquipmentDetailScreen({
  route,
}: StaticScreenProps<{ equipmentId: string }>): ReactElement {
  const { equipmentId } = route.params;
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const isAboveSplitView = useIsAboveSplitView();

  // After a rotation to a wide window, the unit belongs beside the list.
  useEffect(() => {
    if (isFocused && isAboveSplitView) returnToSplitView(navigation, equipmentId);
  }, [isFocused, isAboveSplitView, navigation, equipmentId]);

  return (
    <Column fills>
      <ScreenHeader title="Equipment" onBack={navigation.goBack} />
      <EquipmentDetail key={equipmentId} equipmentId={equipmentId} onGone={navigation.goBack} />
    </Column>
  );
}
