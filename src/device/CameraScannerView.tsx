import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ScannerViewProps } from '../services/BarcodeScanner';

const barcodeSettings: BarcodeSettings = {
  barcodeTypes: [
    'code39',
    'code93',
    'code128',
    'codabar',
    'itf14',
    'ean8',
    'ean13',
    'upc_a',
    'upc_e',
    'qr',
    'datamatrix',
    'pdf417',
    'aztec',
  ],
};

export function CameraScannerView(props: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={styles.preview}
      facing="back"
      enableTorch={props.isTorchOn}
      barcodeScannerSettings={barcodeSettings}
      onBarcodeScanned={({ data }) => props.onScan(data)}
      onMountError={() => props.onMountError()}
    />
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 } });
