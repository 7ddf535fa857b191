import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's back button while mounted and `isActive`. The last one to do so wins. */
export function useBackButton(onPress: () => void, isActive = true): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
