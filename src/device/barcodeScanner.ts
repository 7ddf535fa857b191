import { Camera } from 'expo-camera';

import type { BarcodeScanner } from '../services/BarcodeScanner';
import { CameraScannerView } from './CameraScannerView';

export const barcodeScanner: BarcodeScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  ScannerView: CameraScannerView,
};
