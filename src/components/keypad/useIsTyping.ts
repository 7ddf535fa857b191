import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useKeypadStore } from './keypadStore';

/** Whether the keypad or the system keyboard takes part of the screen. */
export function useIsTyping(): boolean {
  const isKeypadOpen = useStore(useKeypadStore(), (state) => state.target !== undefined);
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  return isKeypadOpen || isKeyboardOpen;
}
