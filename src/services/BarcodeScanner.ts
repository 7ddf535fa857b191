import type { ComponentType } from 'react';

import type { PermissionStatus } from './PermissionStatus';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Receives the decoded text of each frame. expo-camera limits identical frames to 2 a second. */
  onScan: (data: string) => void;
  /** The camera is absent or cannot start. */
  onMountError: () => void;
}

export interface BarcodeScanner {
  /** Prompts if the system still allows it. */
  requestPermission(): Promise<PermissionStatus>;
  /** The camera preview, which fills its parent. Mount it only while permission is granted. */
  ScannerView: ComponentType<ScannerViewProps>;
}
