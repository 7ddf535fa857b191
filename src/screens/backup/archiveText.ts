import { format } from 'date-fns/format';

import { ArchiveError } from '../../storage/archive/archiveError';
import type { OmittedRecord } from '../../storage/archive/exportArchive';
import { formatCount } from '../../units/formatCount';

const MAX_LISTED_NAME_COUNT = 5;

/** Returns local time: "Jan 10, 2027, 2:32 PM". */
export function formatTimestamp(timestamp: string): string {
  return format(new Date(timestamp), 'MMM d, yyyy, h:mm a');
}

export function describeArchiveFailure(error: unknown): string {
  if (error instanceof ArchiveError) return error.userMessage;
  return 'Something went wrong. Your saved work is safe on this device.';
}

export function getRecordName({ kind, name }: OmittedRecord): string {
  return name || `Unnamed ${kind}`;
}

/** Returns the first few names: “14 Alder Street”, “Mesa Drive” and 3 others. */
export function formatRecordNames(records: readonly OmittedRecord[]): string {
  const names = records
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map((record) => `“${getRecordName(record)}”`);
  const remainingCount = records.length - names.length;
  const parts = remainingCount > 0 ? [...names, formatCount(remainingCount, 'other')] : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}
