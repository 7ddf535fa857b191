import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Grid } from '../../../components/Grid';
import { spacing } from '../../../theme/metrics';
import { Scanner } from './Scanner';
import type { ScannerState } from './useScanner';

interface NameplateScannerProps {
  state: ScannerState;
  onAssign: (fieldName: 'serial' | 'model', code: string) => void;
}

/** Shows a scanned code, and lets the user say whether it is the serial or the model number. */
export function NameplateScanner({ state, onAssign }: NameplateScannerProps): ReactElement {
  const [code, setCode] = useState<string>();

  function renderConfirmation(acceptedCode: string): ReactElement {
    function assignCode(fieldName: 'serial' | 'model'): void {
      state.close();
      onAssign(fieldName, acceptedCode);
    }
    return (
      <Card style={styles.card}>
        <Column gap="xs" aria-live="polite">
          <AppText variant="secondary" maxScale={1.5}>
            Check it against the nameplate
          </AppText>
          <AppText variant="figure" isTabular numberOfLines={3}>
            {acceptedCode}
          </AppText>
        </Column>
        <Grid gap="sm">
          <Button label="Use as model" variant="navy" onPress={() => assignCode('model')} />
          <Button label="Use as serial" variant="primary" onPress={() => assignCode('serial')} />
        </Grid>
        <Button label="Scan again" icon="refresh" onPress={() => setCode(undefined)} />
      </Card>
    );
  }

  return (
    <Scanner
      title="Scan the nameplate"
      state={state}
      onAccept={setCode}
      confirmation={code !== undefined && renderConfirmation(code)}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
