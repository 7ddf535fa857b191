export interface Choice<Value> {
  value: Value;
  label: string;
  /** A line of help, shown for the selected choice and in a picker. */
  help?: string;
}

/** Pairs each value with its entry in a label map. */
export function createChoices<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string | Omit<Choice<Value>, 'value'>>,
): Choice<Value>[] {
  return values.map((value) => {
    const entry: string | Omit<Choice<Value>, 'value'> = labels[value];
    return typeof entry === 'string' ? { value, label: entry } : { ...entry, value };
  });
}
