import { useEffect } from 'react';
import { Platform } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

function hideSystemKeyboard(): void {
  void KeyboardController.dismiss({ keepFocus: true });
}

/**
 * Keeps Android's keyboard hidden while `isActive`. `showSoftInputOnFocus={false}` does not hide a
 * keyboard that the previous field opened, or one that Android shows when the app resumes.
 */
export function useHiddenSystemKeyboard(isActive: boolean): void {
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    hideSystemKeyboard();
    const subscription = KeyboardEvents.addListener('keyboardDidShow', hideSystemKeyboard);
    return () => subscription.remove();
  }, [isActive]);
}
