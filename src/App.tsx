import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Startup } from './navigation/Startup';
import type { Services } from './services/Services';
import { ServicesContext } from './store/AppContext';
import { ThemeProvider, useTheme } from './theme/ThemeProvider';

/** Keeps every screen clear of a landscape phone's notch. Screens handle the top and bottom. */
function PageBackground({ children }: PropsWithChildren): ReactElement {
  const backgroundColor = useTheme().colors.page;
  return (
    <SafeAreaView edges={['left', 'right']} style={[styles.root, { backgroundColor }]}>
      {children}
    </SafeAreaView>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <StatusBar style="auto" />
              <PageBackground>
                <Startup />
              </PageBackground>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
