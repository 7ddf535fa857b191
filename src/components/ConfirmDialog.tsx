import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useServices } from '../store/AppContext';
import { radii, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Column';
import { Row } from './Row';

const MAX_DIALOG_WIDTH = 440;

interface DialogAction {
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Pressing one dismisses the dialog, then runs it. With none, the dialog only informs. */
  actions?: readonly DialogAction[];
  dismissLabel?: string;
  onDismiss: () => void;
}

/** A question or a refusal, open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  actions = [],
  dismissLabel,
  onDismiss,
  children,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const window = useWindowDimensions();

  function runAction(action: DialogAction): void {
    if (action.isDestructive) haptics.playImpact();
    onDismiss();
    action.onPress();
  }

  const width = Math.min(MAX_DIALOG_WIDTH, window.width - 2 * spacing.xl);
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={[styles.dialog, { width }]}>
        <Column role="alertdialog" aria-label={title} gap="lg" style={styles.content}>
          <ScrollView style={{ maxHeight: window.height * 0.5 }}>
            <Column gap="sm">
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              {message ? <AppText color="secondaryText">{message}</AppText> : null}
              {children}
            </Column>
          </ScrollView>
          <Row wraps style={actions.length > 1 && styles.stackedButtons}>
            <Button
              label={dismissLabel ?? (actions.length > 0 ? 'Cancel' : 'OK')}
              onPress={onDismiss}
              style={styles.button}
            />
            {actions.map((action) => (
              <Button
                key={action.label}
                label={action.label}
                variant={action.isDestructive ? 'destructive' : 'navy'}
                onPress={() => runAction(action)}
                style={styles.button}
              />
            ))}
          </Row>
        </Column>
      </Dialog>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { marginTop: 0, padding: spacing.xl },
  stackedButtons: { flexDirection: 'column-reverse', flexWrap: 'nowrap', alignItems: 'stretch' },
  button: { flexGrow: 1 },
}));
