import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import {
  addBarcodeFrame,
  getAcceptedBarcode,
  initialBarcodeConsensus,
} from '../../../domain/barcodeConsensus';
import { extractSerial } from '../../../domain/serialNumber';
import { useServices } from '../../../store/AppContext';
import { spacing } from '../../../theme/metrics';
import { MediaOverlay } from '../MediaOverlay';
import { FramingGuide } from './FramingGuide';
import type { ScannerState } from './useScanner';

interface ScannerProps {
  title: string;
  state: ScannerState;
  /** Receives a code once enough frames agree; of GS1 data, only the serial. */
  onAccept: (code: string) => void;
  /** Replaces the hint and the torch button, and pauses scanning. */
  confirmation?: ReactNode;
}

export function Scanner({ title, state, onAccept, confirmation }: ScannerProps): ReactElement {
  const { barcodeScanner, haptics } = useServices();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const consensus = useRef(initialBarcodeConsensus);

  function handleFrame(data: string): void {
    if (confirmation) return;
    consensus.current = addBarcodeFrame(consensus.current, data);
    const acceptedData = getAcceptedBarcode(consensus.current);
    if (acceptedData === undefined) return;
    consensus.current = initialBarcodeConsensus;
    haptics.playImpact();
    onAccept(extractSerial(acceptedData));
  }

  const controls = confirmation || (
    <Card style={styles.hint}>
      <AppText align="center" maxScale={1.5}>
        Hold one barcode steady inside the frame.
      </AppText>
      <Button
        label={isTorchOn ? 'Turn light off' : 'Turn light on'}
        icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
        variant={isTorchOn ? 'navy' : 'outline'}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </Card>
  );
  return (
    <MediaOverlay title={title} controls={controls} onDismiss={state.close}>
      <barcodeScanner.ScannerView
        isTorchOn={isTorchOn}
        onScan={handleFrame}
        onMountError={state.reportMountError}
      />
      <FramingGuide isAccepted={!!confirmation} />
    </MediaOverlay>
  );
}

const styles = StyleSheet.create({ hint: { gap: spacing.md } });
