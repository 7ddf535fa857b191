import { useIsFocused, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useStackNavigation } from '../../../components/useStackNavigation';
import { useLayout } from '../../../theme/useLayout';

export type EquipmentTabParameters = { selectedId?: string } | undefined;

interface Selection {
  openUnit: (equipmentId: string) => void;
  clearSelection: () => void;
}

/**
 * The split view holds the selection in the tab's `selectedId`, and a narrow window holds it as
 * the pushed detail screen. When the window narrows, this hook moves it from the one to the other;
 * `EquipmentDetailScreen` moves it back.
 */
export function useSelection(selectedId: string | undefined): Selection {
  const tab = useNavigation<NavigationProp<{ Equipment: EquipmentTabParameters }, 'Equipment'>>();
  const stack = useStackNavigation();
  const isFocused = useIsFocused();
  const { isSplit } = useLayout();
  const clearSelection = useCallback(() => tab.setParams({ selectedId: undefined }), [tab]);

  useEffect(() => {
    if (isSplit || !isFocused || selectedId === undefined) return;
    clearSelection();
    stack.navigate('EquipmentDetail', { equipmentId: selectedId });
  }, [isSplit, isFocused, selectedId, clearSelection, stack]);

  function openUnit(equipmentId: string): void {
    if (isSplit) tab.setParams({ selectedId: equipmentId });
    else stack.navigate('EquipmentDetail', { equipmentId });
  }

  return { openUnit, clearSelection };
}
