import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import packageJson from '../package.json';
import { darkColors, lightColors } from '../src/theme/colors';

const projectDirectory = path.join(__dirname, '..');

let config: ExpoConfig;
let cliWarnings: string;
let infoPlist: InfoPlist;
let manifest: AndroidConfig.Manifest.AndroidManifest['manifest'];

// Introspection runs every config plugin, as a native build does, without writing files.
beforeAll(() => {
  const { stdout, stderr, status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
  if (status !== 0) throw new Error(`expo config exited with status ${status}: ${stderr}`);
  cliWarnings = stderr;
  config = JSON.parse(stdout);
  infoPlist = config._internal!.modResults.ios.infoPlist;
  manifest = config._internal!.modResults.android.manifest.manifest;
});

function listAndroidPermissions({ isBlocked }: { isBlocked: boolean }): string[] {
  return manifest['uses-permission']!.filter(
    ({ $ }) => ($['tools:node'] === 'remove') === isBlocked,
  )
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function getPluginOptions(name: string) {
  return config.plugins!.find((plugin) => plugin[0] === name)![1];
}

test('iOS asks only for the camera and photos, with plain reasons', () => {
  const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('scan nameplate barcodes'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photos you choose'),
  });
});

test('Android asks only for the camera, beside two permissions that need no prompt', () => {
  expect(listAndroidPermissions({ isBlocked: false })).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
});

test('Android blocks the microphone, storage and overlay permissions that libraries add', () => {
  expect(listAndroidPermissions({ isBlocked: true })).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('an Android device needs no camera to install the app', () => {
  expect(manifest['uses-feature']!.map(({ $ }) => $)).toEqual([
    { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    { 'android:name': 'android.hardware.camera.autofocus', 'android:required': 'false' },
  ]);
});

test("Sentry's plugin runs without a warning", () => {
  expect(config._internal!.pluginHistory).toHaveProperty(['@sentry/react-native']);
  expect(cliWarnings).not.toContain('sentry');
});

test("Sentry's Android SDK has its own reports and breadcrumbs off", () => {
  const entries = manifest.application![0]!['meta-data']!.map(({ $ }) => $);
  for (const name of ['io.sentry.anr.enable', 'io.sentry.breadcrumbs.user-interaction']) {
    expect(entries).toContainEqual({ 'android:name': name, 'android:value': 'false' });
  }
});

test('both platforms share one identifier', () => {
  expect([config.ios?.bundleIdentifier, config.android?.package]).toEqual([
    'com.loadstead.app',
    'com.loadstead.app',
  ]);
});

test('the version equals the package version', () => {
  expect(infoPlist.CFBundleShortVersionString).toBe(packageJson.version);
});

test('iPads are supported, in split view too', () => {
  expect(config.ios?.supportsTablet).toBe(true);
  expect(infoPlist.UIRequiresFullScreen).toBe(false);
});

test('every orientation is allowed', () => {
  const [activity] = manifest.application![0]!.activity!;
  expect(activity!.$['android:screenOrientation']).toBe('unspecified');
  expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
});

test('iOS follows the system appearance', () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

test('iOS uses the scene life cycle', () => {
  expect(infoPlist.UIApplicationSceneManifest).toBeDefined();
});

test("the splash screen has each theme's page color", () => {
  expect(getPluginOptions('expo-splash-screen')).toMatchObject({
    backgroundColor: lightColors.page,
    dark: { backgroundColor: darkColors.page },
  });
});

test("Android's own controls have each theme's action color", () => {
  const { colors, colorsNight } = config._internal!.modResults.android;
  const $ = { name: 'colorAccent' };
  expect(colors.resources.color).toContainEqual({ $, _: lightColors.action });
  expect(colorsNight.resources.color).toContainEqual({ $, _: darkColors.action });
});

test('every icon and splash image exists', () => {
  const { foregroundImage, monochromeImage } = config.android!.adaptiveIcon!;
  const splash = getPluginOptions('expo-splash-screen');
  const images = [config.icon, foregroundImage, monochromeImage, splash.image, splash.dark.image];
  expect(images.filter((image) => !existsSync(path.join(projectDirectory, image)))).toEqual([]);
});
