import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { useServices } from '../store/AppContext';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/ThemeProvider';
import { listRoutes, rootRoutes } from './routes';
import { stackOptions } from './stackOptions';
import { TabNavigator } from './TabNavigator';
import { WorkspaceNavigator } from './WorkspaceNavigator';

const Stack = createNativeStackNavigator();
const routes = listRoutes({ Tabs: TabNavigator, Workspace: WorkspaceNavigator, ...rootRoutes });

export function RootNavigator(): ReactElement {
  const { errorReporter } = useServices();
  const { colors, isDark } = useTheme();
  const theme = useMemo(() => createNavigationTheme(colors, isDark), [colors, isDark]);
  const containerRef = useNavigationContainerRef();

  function recordScreen(): void {
    const route = containerRef.getCurrentRoute();
    if (route) errorReporter.recordScreen(route.name);
  }

  return (
    <NavigationContainer
      ref={containerRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={recordScreen}
      onStateChange={recordScreen}
    >
      <Stack.Navigator screenOptions={stackOptions}>
        {routes.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
