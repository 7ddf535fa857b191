import type { StaticScreenProps } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { OpenProjectProvider } from '../screens/workspace/OpenProjectProvider';
import { WorkspaceFrame } from '../screens/workspace/WorkspaceFrame';
import { ProjectSnapshotProvider } from '../store/ProjectSnapshotProvider';
import { useLayout } from '../theme/useLayout';
import { listRoutes, workspaceRoutes, type WorkspaceParameters } from './routes';
import { stackOptions } from './stackOptions';

const Stack = createNativeStackNavigator();

/** One stack serves both layouts, so rotating keeps the user's position and any draft. */
export function WorkspaceNavigator({
  route,
}: StaticScreenProps<WorkspaceParameters>): ReactElement {
  const { isSplit } = useLayout();
  const { projectId } = route.params;
  return (
    <OpenProjectProvider key={projectId} projectId={projectId}>
      <Stack.Navigator
        initialRouteName="Sections"
        screenOptions={{ ...stackOptions, animation: isSplit ? 'none' : 'default' }}
        screenLayout={({ children }) => (
          <ProjectSnapshotProvider>{children}</ProjectSnapshotProvider>
        )}
        layout={({ state, navigation, children }) => (
          <WorkspaceFrame state={state} dispatch={navigation.dispatch}>
            {children}
          </WorkspaceFrame>
        )}
      >
        {listRoutes(workspaceRoutes).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </OpenProjectProvider>
  );
}
