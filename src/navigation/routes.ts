import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

import { EquipmentScreen } from '../screens/equipment/EquipmentScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SystemsScreen } from '../screens/systems/SystemsScreen';
import { SectionsScreen } from '../screens/workspace/SectionsScreen';
import { envelopeRoutes } from './routes/envelopeRoutes';
import { equipmentRoutes } from './routes/equipmentRoutes';
import { projectRootRoutes, projectWorkspaceRoutes } from './routes/projectRoutes';
import { resultRootRoutes, resultWorkspaceRoutes } from './routes/resultRoutes';
import { roomRoutes } from './routes/roomRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { sizingRoutes } from './routes/sizingRoutes';

export const tabRoutes = {
  Projects: ProjectsScreen,
  Equipment: EquipmentScreen,
  Settings: SettingsScreen,
};

/** Screens that cover the tabs and need no open project. */
export const rootRoutes = {
  ...projectRootRoutes,
  ...resultRootRoutes,
  ...equipmentRoutes,
  ...settingsRoutes,
};

/** Screens of the open project. The first is always at the bottom of their stack. */
export const workspaceRoutes = {
  Sections: SectionsScreen,
  Systems: SystemsScreen,
  ...projectWorkspaceRoutes,
  ...envelopeRoutes,
  ...roomRoutes,
  ...resultWorkspaceRoutes,
  ...sizingRoutes,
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
