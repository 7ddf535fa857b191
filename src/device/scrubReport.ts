import type { Breadcrumb, ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

export const SCREEN_CATEGORY = 'screen';

/** Keeps screen changes, and drops console, network, touch and system breadcrumbs. */
export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  const { category, message, timestamp } = breadcrumb;
  return category === SCREEN_CATEGORY ? { category, message, timestamp } : null;
}

/** The stack parser also makes frames of message lines that hold a path. Those have no position. */
function hasSourcePosition(frame: StackFrame): boolean {
  return frame.lineno !== undefined && frame.colno !== undefined;
}

function scrubFrame(frame: StackFrame): StackFrame {
  const { filename, lineno, colno, in_app } = frame;
  return { filename, function: frame.function, lineno, colno, in_app };
}

/** Drops the message, because messages name values such as a project's name or a file's path. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.filter(hasSourcePosition).map(scrubFrame) },
  };
}

/** Copies an allowlist of fields, so that a field that a later SDK adds is not sent. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map(scrubException) },
    // Native breadcrumbs join the event without passing through `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => scrubBreadcrumb(breadcrumb) ?? []),
  };
}
