import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's back button while the component is mounted. The last one mounted wins. */
export function useBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
