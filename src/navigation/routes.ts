import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

import { ImportScreen } from '../screens/backup/ImportScreen';
import { EnvelopeTypeScreen } from '../screens/envelope/EnvelopeTypeScreen';
import { EnvelopeTypesScreen } from '../screens/envelope/EnvelopeTypesScreen';
import { GlazingTypeScreen } from '../screens/envelope/GlazingTypeScreen';
import { SkylightTypesScreen } from '../screens/envelope/SkylightTypesScreen';
import { WindowTypesScreen } from '../screens/envelope/WindowTypesScreen';
import { EquipmentDetailScreen } from '../screens/equipment/EquipmentDetailScreen';
import { EquipmentEditorScreen } from '../screens/equipment/EquipmentEditorScreen';
import { EquipmentPhotoScreen } from '../screens/equipment/EquipmentPhotoScreen';
import { EquipmentScreen } from '../screens/equipment/EquipmentScreen';
import { MaintenanceEntryScreen } from '../screens/equipment/MaintenanceEntryScreen';
import { NewProjectScreen } from '../screens/projects/NewProjectScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { SetupScreen } from '../screens/projects/SetupScreen';
import { TypicalHouseScreen } from '../screens/projects/TypicalHouseScreen';
import { DraftScreen } from '../screens/results/DraftScreen';
import { InputReviewScreen } from '../screens/results/InputReviewScreen';
import { MethodScreen } from '../screens/results/MethodScreen';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import { NewRoomScreen } from '../screens/rooms/NewRoomScreen';
import { OpeningScreen } from '../screens/rooms/OpeningScreen';
import { RoomScreen } from '../screens/rooms/RoomScreen';
import { RoomsScreen } from '../screens/rooms/RoomsScreen';
import { SurfaceScreen } from '../screens/rooms/SurfaceScreen';
import { CompanyScreen } from '../screens/settings/CompanyScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { CopyOptionScreen } from '../screens/sizing/CopyOptionScreen';
import { OptionScreen } from '../screens/sizing/OptionScreen';
import { SizingScreen } from '../screens/sizing/SizingScreen';
import { SystemsScreen } from '../screens/systems/SystemsScreen';
import { SectionsScreen } from '../screens/workspace/SectionsScreen';

export const tabRoutes = {
  Projects: ProjectsScreen,
  Equipment: EquipmentScreen,
  Settings: SettingsScreen,
};

/** Screens that cover the tabs and need no open project. */
export const rootRoutes = {
  NewProject: NewProjectScreen,
  Method: MethodScreen,
  EquipmentDetail: EquipmentDetailScreen,
  EquipmentEditor: EquipmentEditorScreen,
  EquipmentPhoto: EquipmentPhotoScreen,
  MaintenanceEntry: MaintenanceEntryScreen,
  Company: CompanyScreen,
  Credits: CreditsScreen,
  Import: ImportScreen,
};

/** Screens of the open project. The first is always at the bottom of their stack. */
export const workspaceRoutes = {
  Sections: SectionsScreen,
  Systems: SystemsScreen,
  Setup: SetupScreen,
  TypicalHouse: TypicalHouseScreen,
  EnvelopeTypes: EnvelopeTypesScreen,
  WindowTypes: WindowTypesScreen,
  SkylightTypes: SkylightTypesScreen,
  EnvelopeType: EnvelopeTypeScreen,
  GlazingType: GlazingTypeScreen,
  Rooms: RoomsScreen,
  NewRoom: NewRoomScreen,
  Room: RoomScreen,
  Surface: SurfaceScreen,
  Opening: OpeningScreen,
  Results: ResultsScreen,
  Draft: DraftScreen,
  InputReview: InputReviewScreen,
  Sizing: SizingScreen,
  SizingOption: OptionScreen,
  CopySizingOption: CopyOptionScreen,
};

/** Each screen declares its route parameters in its props. */
type ParametersOf<Routes> = {
  [Name in keyof Routes]: Routes[Name] extends () => unknown
    ? undefined
    : Routes[Name] extends (props: { route: { params: infer Parameters } }) => unknown
      ? Parameters
      : never;
};

export type WorkspaceParameters = { projectId: string } & (
  NavigatorScreenParams<ParametersOf<typeof workspaceRoutes>> | { screen?: undefined }
);

type AllParameters = ParametersOf<typeof rootRoutes & typeof workspaceRoutes> & {
  Tabs: NavigatorScreenParams<ParametersOf<typeof tabRoutes>> | undefined;
  Workspace: WorkspaceParameters;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllParameters {}
  }
}

/** Lists routes for a navigator, which passes each screen the parameters that it declares. */
export function listRoutes(
  routes: Record<string, (props: never) => unknown>,
): [string, ComponentType][] {
  return Object.entries(routes as Record<string, ComponentType>);
}
