import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** The time, updated when the screen gains focus and twice a minute while it has it. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setNow(new Date());
      updateTime();
      const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return now;
}
