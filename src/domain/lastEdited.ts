import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { formatCount } from '../units/formatCount';

/** Edits up to this age are described in minutes. */
const MAX_MINUTE_COUNT = 59;

/** "Edited 10 minutes ago", "Edited yesterday" or "Edited Jan 6", in local time. */
export function formatLastEdited(updatedAt: string, now: Date): string {
  const editedDate = new Date(updatedAt);
  const minuteCount = differenceInMinutes(now, editedDate);
  const dayCount = differenceInCalendarDays(now, editedDate);
  if (minuteCount >= 0 && minuteCount <= MAX_MINUTE_COUNT) {
    return minuteCount === 0
      ? 'Edited just now'
      : `Edited ${formatCount(minuteCount, 'minute')} ago`;
  }
  if (dayCount === 0) return `Edited today at ${format(editedDate, 'h:mm a')}`;
  if (dayCount === 1) return 'Edited yesterday';
  return `Edited ${format(editedDate, isSameYear(editedDate, now) ? 'MMM d' : 'MMM d, yyyy')}`;
}
