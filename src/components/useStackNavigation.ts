import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type RouteName = keyof ReactNavigation.RootParamList;

/** Every route with its parameters. `src/navigation` derives it from the screens' props. */
export type RouteParameters = { [Name in RouteName]: ReactNavigation.RootParamList[Name] };

export type StackNavigation = NativeStackNavigationProp<RouteParameters>;

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
