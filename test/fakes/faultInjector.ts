/** Makes operations of the storage fakes fail. An operation is a SQL text or `method name`. */
export interface FaultInjector {
  /** Every operation attempted since creation or the last `reset`. */
  readonly operations: readonly string[];
  /** Fails each operation for which `shouldFail` is true; `index` counts from this call. */
  failWhen(shouldFail: (operation: string, index: number) => boolean): void;
  /** Fails each operation that matches `pattern`. */
  failMatching(pattern: RegExp): void;
  /** Stops failing and clears `operations`. */
  reset(): void;
  /** Called by a fake before it performs `operation`. Throws when that is to fail. */
  checkOperation(operation: string): void;
}

export function createFaultInjector(): FaultInjector {
  const operations: string[] = [];
  let shouldFail: ((operation: string, index: number) => boolean) | undefined;

  function failWhen(predicate: typeof shouldFail): void {
    operations.length = 0;
    shouldFail = predicate;
  }

  return {
    operations,
    failWhen,
    failMatching: (pattern) => failWhen((operation) => pattern.test(operation)),
    reset: () => failWhen(undefined),
    checkOperation(operation) {
      operations.push(operation);
      if (shouldFail?.(operation, operations.length - 1)) {
        throw new Error(`Injected failure at: ${operation}`);
      }
    },
  };
}
