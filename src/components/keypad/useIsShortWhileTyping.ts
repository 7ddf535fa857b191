import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsTyping } from './useIsTyping';

/** Whether the user is typing with less than `minHeight` of the window above the system keyboard. */
export function useIsShortWhileTyping(minHeight: number): boolean {
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((state) => state.height);
  return useIsTyping() && windowHeight - keyboardHeight < minHeight;
}
