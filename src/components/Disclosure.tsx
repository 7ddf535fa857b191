import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DisclosureProps extends PropsWithChildren {
  title?: string;
  /** What the hidden inputs belong to, for screen readers: "More detail: ducts". */
  subject: string;
  /** Pass true when a hidden input has a value, so that nothing in use is out of sight. */
  isInitiallyOpen?: boolean;
}

export function Disclosure({
  title = 'More detail',
  subject,
  isInitiallyOpen = false,
  children,
}: DisclosureProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <Column gap="lg">
      <Touchable
        label={`${title}: ${subject}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <AppText variant="bodySmall" weight="bold" color="action" style={styles.title}>
          {title}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} color="action" />
      </Touchable>
      {isOpen && children}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
