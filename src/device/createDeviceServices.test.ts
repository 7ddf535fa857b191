import * as SplashScreen from 'expo-splash-screen';
import { Linking, Platform } from 'react-native';

import { AndroidDateDialog } from './AndroidDateDialog';
import { createDeviceServices } from './createDeviceServices';
import { createErrorReporter } from './errorReporter';
import { IosDateDialog } from './IosDateDialog';

jest.mock('./errorReporter', () => ({ createErrorReporter: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random-uuid' }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'DE' }, { regionCode: 'US' }],
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));

afterEach(() => {
  jest.clearAllMocks();
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
});

test('takes the version from the app configuration', () => {
  expect(createDeviceServices().appVersion).toBe('2.3.4');
});

test('takes the region from the preferred locale', () => {
  expect(createDeviceServices().regionCode).toBe('DE');
});

test('creates ids with expo-crypto', () => {
  expect(createDeviceServices().createId()).toBe('random-uuid');
});

test("uses the platform's date dialog", () => {
  const expectedDialog = Platform.select({ ios: IosDateDialog, android: AndroidDateDialog });
  expect(createDeviceServices().datePicker.DateDialog).toBe(expectedDialog);
});

test('stores key-value pairs', async () => {
  const { keyValueStore } = createDeviceServices();
  await keyValueStore.setItem('settings', '{}');
  expect(await keyValueStore.getItem('settings')).toBe('{}');
});

test('opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await createDeviceServices().openSystemSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('holds the splash screen', () => {
  createDeviceServices();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('hides the splash screen on request', () => {
  createDeviceServices().hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('starts crash reporting with the DSN from the environment', () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.invalid/1';
  createDeviceServices();
  expect(createErrorReporter).toHaveBeenLastCalledWith('https://key@sentry.invalid/1');
});
