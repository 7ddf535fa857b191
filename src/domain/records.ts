interface Identified {
  id: string;
}

export function findRecord<T extends Identified>(
  records: readonly T[],
  id: string | undefined,
): T | undefined {
  return records.find((record) => record.id === id);
}

/** Replaces the record that has the id of `record`, or appends `record` when there is none. */
export function upsertRecord<T extends Identified>(records: readonly T[], record: T): T[] {
  return findRecord(records, record.id)
    ? updateRecord(records, record.id, () => record)
    : [...records, record];
}

export function updateRecord<T extends Identified>(
  records: readonly T[],
  id: string,
  update: (record: T) => T,
): T[] {
  return records.map((record) => (record.id === id ? update(record) : record));
}

export function removeRecord<T extends Identified>(records: readonly T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}
