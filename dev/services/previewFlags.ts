/**
 * The operations that `?fail=` makes fail. `newer` opens a database from a later release, and
 * `render` throws while the barcode scanner renders.
 */
export type FailureName = 'open' | 'newer' | 'write' | 'print' | 'share' | 'render';

type PreviewFlag =
  | `fail=${FailureName}`
  | 'camera=denied'
  | 'camera=unavailable'
  | 'photos=denied'
  | 'mail=available';

/** Reads the current URL on each call, so `history.replaceState` can switch a flag at run time. */
export function hasPreviewFlag(flag: PreviewFlag): boolean {
  return window.location.search.slice(1).split('&').includes(flag);
}

export function throwIfFailing(failureName: FailureName): void {
  if (hasPreviewFlag(`fail=${failureName}`)) {
    throw new Error(`Failure injected by the URL flag fail=${failureName}`);
  }
}
