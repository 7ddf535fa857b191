import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toCalendarDate, type CalendarDate } from '../domain/calendarDate';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The local date, read at each render and when the app returns from the background. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToAppState, () => toCalendarDate(new Date()));
}
