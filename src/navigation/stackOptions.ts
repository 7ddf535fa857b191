import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const stackOptions: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which would close a project by accident.
  fullScreenGestureEnabled: false,
};
