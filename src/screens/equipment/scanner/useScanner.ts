import { useState } from 'react';

import type { AccessProblem } from '../../../components/AccessNotice';
import { useServices } from '../../../store/AppContext';
import { useTaskRunner } from '../../../store/useTaskRunner';

export interface ScannerState {
  isOpen: boolean;
  /** Why the last attempt to scan failed. */
  problem: AccessProblem | undefined;
  /** Asks for the camera permission first. */
  open: () => void;
  close: () => void;
  reportMountError: () => void;
}

export function useScanner(): ScannerState {
  const { barcodeScanner } = useServices();
  const runTask = useTaskRunner();
  const [status, setStatus] = useState<'closed' | 'open' | AccessProblem>('closed');
  return {
    isOpen: status === 'open',
    problem: status === 'open' || status === 'closed' ? undefined : status,
    open: () =>
      runTask('The camera could not be started.', async () => {
        const permission = await barcodeScanner.requestPermission();
        setStatus(permission === 'granted' ? 'open' : 'cameraDenied');
      }),
    close: () => setStatus('closed'),
    reportMountError: () => setStatus('cameraUnavailable'),
  };
}
