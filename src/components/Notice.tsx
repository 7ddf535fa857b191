import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/colors';
import { BORDER_WIDTH, radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information',
  success: 'check-circle',
  warning: 'alert-circle-outline',
  danger: 'alert-circle',
};

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  title?: string;
  message?: string;
}

/** A tinted message. Its children are the chips that act on it. */
export function Notice({ tone, title, message, children }: NoticeProps): ReactElement {
  const { fill, border } = useTheme().colors.tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={tone === 'danger' ? 'assertive' : undefined}
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon name={toneIcons[tone]} size={20} tone={tone} />
      <Column fills gap="xs">
        {title ? <AppText variant="rowTitle">{title}</AppText> : null}
        {message ? (
          <AppText variant="bodySmall" tone={tone}>
            {message}
          </AppText>
        ) : null}
        {children ? (
          <Row wraps style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14, borderRadius: radii.card, borderWidth: BORDER_WIDTH },
  actions: { marginTop: spacing.xs },
});
