import type { MaintenanceEntry } from './equipment';

/** Returns the entry with the latest date; of several on that date, the last one in the list. */
export function findLatestMaintenanceEntry(
  entries: readonly MaintenanceEntry[],
): MaintenanceEntry | undefined {
  return entries.reduce<MaintenanceEntry | undefined>(
    (latest, entry) => (latest && latest.date > entry.date ? latest : entry),
    undefined,
  );
}
