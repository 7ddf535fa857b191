import { getFocusedRouteNameFromRoute, useNavigationState } from '@react-navigation/native';

import { useStackNavigation, type StackNavigation } from '../../components/useStackNavigation';
import type { Equipment } from '../../domain/equipment';
import { useServices } from '../../store/AppContext';
import { useLayout } from '../../theme/useLayout';

/** What a new unit starts with. A linked project supplies the site when none is given. */
export type EquipmentPreset = Partial<Pick<Equipment, 'projectId' | 'site' | 'serial'>>;

/** Returns a function that opens the editor of a new unit. */
export function useAddEquipment(): (preset?: EquipmentPreset) => void {
  const navigation = useStackNavigation();
  const { createId } = useServices();
  return (preset) =>
    navigation.navigate('EquipmentEditor', { equipmentId: createId(), isNew: true, preset });
}

/** For a screen of the root stack: whether going back leads to the side-by-side list and detail. */
export function useIsAboveSplitView(): boolean {
  const isAboveEquipmentTab = useNavigationState(
    ({ index, routes: [tabsRoute] }) =>
      index === 1 && !!tabsRoute && getFocusedRouteNameFromRoute(tabsRoute) === 'Equipment',
  );
  return useLayout().isSplit && isAboveEquipmentTab;
}

export function returnToSplitView(navigation: StackNavigation, selectedId: string): void {
  navigation.popTo('Tabs', { screen: 'Equipment', params: { selectedId } });
}
