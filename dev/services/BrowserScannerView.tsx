import { useEffect, useEffectEvent, useState, type CSSProperties, type ReactElement } from 'react';

import type { ScannerViewProps } from '../../src/services/BarcodeScanner';
import { darkColors } from '../../src/theme/colors';
import { hasPreviewFlag, throwIfFailing } from './previewFlags';

/** Longer than a pause between keystrokes, so that a partly typed code does not repeat. */
const FRAME_INTERVAL_MS = 400;

/** Stands in for the camera: the text typed or pasted into it is scanned in every frame. */
export function BrowserScannerView(props: ScannerViewProps): ReactElement {
  throwIfFailing('render');
  const [code, setCode] = useState('');
  const emitScan = useEffectEvent(props.onScan);
  const emitMountError = useEffectEvent(props.onMountError);

  useEffect(() => {
    if (hasPreviewFlag('camera=unavailable')) emitMountError();
  }, []);

  useEffect(() => {
    if (code === '') return;
    const timer = setInterval(() => emitScan(code), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [code]);

  const background = props.isTorchOn ? darkColors.controlBorder : darkColors.inset;
  return (
    <div style={{ ...previewStyle, background }}>
      <input
        aria-label="Simulated barcode"
        placeholder="Type or paste a code"
        value={code}
        onChange={(event) => setCode(event.target.value)}
        style={inputStyle}
      />
    </div>
  );
}

const previewStyle: CSSProperties = { flex: 1, display: 'grid', placeItems: 'center' };

const inputStyle: CSSProperties = {
  width: 200,
  padding: 12,
  border: 0,
  borderRadius: 8,
  font: '16px monospace',
  textAlign: 'center',
};
