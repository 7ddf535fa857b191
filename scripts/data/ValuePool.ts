/** Stores each distinct value once, so that the rows of an asset can refer to it by index. */
export class ValuePool<Value> {
  readonly values: Value[] = [];
  private readonly indexesByJson = new Map<string, number>();

  /** Adds `value` unless an equal one is stored, and returns its index in `values`. */
  add(value: Value): number {
    const json = JSON.stringify(value);
    const index = this.indexesByJson.get(json) ?? this.values.push(value) - 1;
    this.indexesByJson.set(json, index);
    return index;
  }
}
