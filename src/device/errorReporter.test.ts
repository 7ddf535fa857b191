import * as Sentry from '@sentry/react-native';
import { NativeModules } from 'react-native';

import type { ErrorReporter } from '../services/ErrorReporter';
import { createErrorReporter } from './errorReporter';

// The real JavaScript SDK runs. Its native module, which would do the sending, only records.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    addBreadcrumb: jest.fn(),
    addListener: jest.fn(),
    disableNativeFramesTracking: jest.fn(),
    clearBreadcrumbs: jest.fn(),
    fetchNativeRelease: async () => ({ id: 'com.loadstead.app', version: '1.0.0', build: '7' }),
    fetchNativeSdkInfo: async () => null,
    fetchNativePackageName: () => 'com.loadstead.app',
    fetchModules: async () => null,
    fetchNativeDeviceContexts: async () => ({
      user: { id: 'Okafor-installation' },
      contexts: {
        device: { name: "Okafor's iPad", model: 'iPad14,3' },
        os: { name: 'iOS', version: '27.0' },
      },
      breadcrumbs: [{ category: 'touch', message: 'Okafor residence', timestamp: 1 }],
    }),
  };
  return reactNative;
});

// Importing the SDK starts an interval that would keep the Jest worker alive.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sdk;
});

const nativeSdk = NativeModules.RNSentry;
const PRIVATE_TEXT_PATTERN = /Okafor|Juniper/;
let reporter: ErrorReporter;

beforeAll(() => {
  // In development the SDK asks Metro to symbolicate each stack.
  Object.assign(globalThis, { __DEV__: false });
  reporter = createErrorReporter('https://key@sentry.invalid/1');
});

beforeEach(() => {
  Sentry.getIsolationScope().clearBreadcrumbs();
  nativeSdk.captureEnvelope.mockClear();
  nativeSdk.addBreadcrumb.mockClear();
});

/** Returns the one envelope that reached the native SDK, and the event in it. */
async function readReport(): Promise<{ envelope: string; event: Sentry.ErrorEvent }> {
  await Sentry.flush();
  expect(nativeSdk.captureEnvelope).toHaveBeenCalledTimes(1);
  const envelope = Buffer.from(nativeSdk.captureEnvelope.mock.calls[0][0], 'base64').toString();
  return { envelope, event: JSON.parse(envelope.split('\n')[2]!) };
}

function captureWithScope(configureScope: (scope: Sentry.Scope) => void): void {
  Sentry.withScope((scope) => {
    configureScope(scope);
    reporter.captureException(new Error(expect.getState().currentTestName));
  });
}

test.each<[string, () => void]>([
  ['the message', () => reporter.captureException(new Error('Okafor residence, 14 Juniper Ln'))],
  [
    'a message line that parses as a stack frame',
    () => reporter.captureException(new Error('Failed\nOkafor is not in file:///exports/a')),
  ],
  [
    'a linked cause',
    () => reporter.captureException(new Error('Save failed', { cause: new Error('Okafor') })),
  ],
  ['a thrown string', () => reporter.captureException('14 Juniper Ln')],
  ['a thrown object', () => reporter.captureException({ Okafor: { site: '14 Juniper Ln' } })],
  ['a captured message', () => Sentry.captureMessage('Okafor residence')],
  ['extra data', () => captureWithScope((scope) => scope.setExtra('client', 'Okafor'))],
  ['a tag', () => captureWithScope((scope) => scope.setTag('client', 'Okafor'))],
  ['a context', () => captureWithScope((scope) => scope.setContext('site', { text: 'Juniper' }))],
  ['the user', () => captureWithScope((scope) => scope.setUser({ username: 'Okafor' }))],
  [
    'the variables and source lines of a frame',
    () => {
      const frame = { lineno: 1, colno: 2, vars: { client: 'Okafor' }, context_line: 'Juniper' };
      Sentry.captureEvent({ exception: { values: [{ stacktrace: { frames: [frame] } }] } });
    },
  ],
  [
    'the native device name, user and breadcrumbs',
    () => reporter.captureException(new SyntaxError('Unexpected token')),
  ],
])('a report holds no project, client or address text from %s', async (_source, capture) => {
  capture();
  expect((await readReport()).envelope).not.toMatch(PRIVATE_TEXT_PATTERN);
});

test('a report keeps the error type and stack', async () => {
  function calculateLoads(): never {
    throw new RangeError('grossAreaFt2 must be > 0');
  }
  try {
    calculateLoads();
  } catch (error) {
    reporter.captureException(error);
  }
  const exception = (await readReport()).event.exception?.values?.[0];
  expect(exception?.type).toBe('RangeError');
  expect(exception?.stacktrace?.frames?.at(-1)?.function).toBe('calculateLoads');
});

test('a report keeps the release, system version and device model', async () => {
  reporter.captureException(new TypeError('x is undefined'));
  expect((await readReport()).event).toMatchObject({
    release: 'com.loadstead.app@1.0.0+7',
    contexts: { os: { name: 'iOS', version: '27.0' }, device: { model: 'iPad14,3' } },
  });
});

test('screen changes are the only breadcrumbs of a report', async () => {
  reporter.recordScreen('RoomEditor');
  Sentry.addBreadcrumb({ category: 'console', message: 'Saved Okafor residence' });
  reporter.captureException(new EvalError('failed'));
  const { breadcrumbs } = (await readReport()).event;
  expect(breadcrumbs?.map(({ message }) => message)).toEqual(['RoomEditor']);
});

test('other breadcrumbs do not reach the native SDK', () => {
  Sentry.addBreadcrumb({ category: 'xhr', data: { url: 'file:///Okafor.pdf' } });
  expect(nativeSdk.addBreadcrumb).not.toHaveBeenCalled();
});

test('the native SDK starts with its own reports and attachments off', () => {
  expect(nativeSdk.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({
      enableNativeCrashHandling: false,
      enableAppHangTracking: false,
      enableAutoBreadcrumbTracking: false,
      enableAutoSessionTracking: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
      sendDefaultPii: false,
    }),
  );
});

test('performance tracing has no sample rate, which disables it', () => {
  expect(Sentry.getClient()?.getOptions().tracesSampleRate).toBeUndefined();
});

test('a failure to send does not throw', async () => {
  nativeSdk.captureEnvelope.mockRejectedValueOnce(new Error('queue is full'));
  reporter.captureException(new URIError('failed'));
  await expect(Sentry.flush()).resolves.toBe(true);
});

test('without a DSN nothing is sent', async () => {
  createErrorReporter(undefined).captureException(new ReferenceError('failed'));
  await Sentry.flush();
  expect(nativeSdk.captureEnvelope).not.toHaveBeenCalled();
});
