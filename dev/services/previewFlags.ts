/**
 * The operations that `?fail=` makes fail. `newer` opens a database from a later release,
 * `settings` fails only the writes of preferences, and `render` throws while the scanner renders.
 */
type FailureName = 'open' | 'newer' | 'read' | 'write' | 'settings' | 'print' | 'share' | 'render';

type PreviewFlag =
  | `fail=${FailureName}`
  | 'slow=read'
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
