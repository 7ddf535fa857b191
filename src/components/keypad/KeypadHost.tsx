import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../Column';
import { Keypad } from './Keypad';
import { createKeypadStore, KeypadContext } from './keypadStore';
import { useIsTyping } from './useIsTyping';

/** The keypad or keyboard covers the home bar, so the content above it has no bottom inset. */
function ContentAboveKeys({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const isTyping = useIsTyping();
  const contentInsets = useMemo(
    () => (isTyping && insets.bottom > 0 ? { ...insets, bottom: 0 } : insets),
    [insets, isTyping],
  );
  return (
    <SafeAreaInsetsContext value={contentInsets}>
      <Column fills>{children}</Column>
    </SafeAreaInsetsContext>
  );
}

/** Shrinks the app to the space above the system keyboard or the keypad. */
export function KeypadHost({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(createKeypadStore);
  return (
    <KeypadContext value={store}>
      <KeyboardAvoidingView behavior="padding" style={styles.host}>
        <ContentAboveKeys>{children}</ContentAboveKeys>
        <Keypad />
      </KeyboardAvoidingView>
    </KeypadContext>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
