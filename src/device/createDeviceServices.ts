import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Linking, Platform } from 'react-native';

import type { Services } from '../services/Services';
import { AndroidDateDialog } from './AndroidDateDialog';
import { barcodeScanner } from './barcodeScanner';
import { databaseFile } from './databaseFile';
import { documentPicker } from './documentPicker';
import { createErrorReporter } from './errorReporter';
import { fileSaver } from './fileSaver';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { IosDateDialog } from './IosDateDialog';
import { mailer } from './mailer';
import { printer } from './printer';
import { sharer } from './sharer';

/**
 * Call once, before the first render: it holds the splash screen and starts crash reporting. It
 * asks for no permission.
 */
export function createDeviceServices(): Services {
  void SplashScreen.preventAutoHideAsync();
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    barcodeScanner,
    createId: randomUUID,
    databaseFile,
    datePicker: { DateDialog: Platform.OS === 'ios' ? IosDateDialog : AndroidDateDialog },
    documentPicker,
    errorReporter: createErrorReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    fileSaver,
    fileStore,
    haptics,
    hideSplashScreen: SplashScreen.hide,
    imagePicker,
    keyValueStore: AsyncStorage,
    mailer,
    openSystemSettings: () => Linking.openSettings(),
    printer,
    regionCode: getLocales()[0].regionCode,
    sharer,
  };
}
