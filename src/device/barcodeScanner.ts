import { Camera } from 'expo-camera';

import type { BarcodeScanner } from '../services/BarcodeScanner';
import { CameraScannerView } from './CameraScannerView';

export const barcodeScanner: BarcodeScanner = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  ScannerView: CameraScannerView,
};
