/** Returns `rows[index]` of a bundled table, in which a missing row is a defect of the asset. */
export function getRow<Row>(rows: readonly Row[], index: number): Row {
  const row = rows[index];
  if (row === undefined) {
    throw new RangeError(`index must be from 0 to ${rows.length - 1}, received ${index}`);
  }
  return row;
}
