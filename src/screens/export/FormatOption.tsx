import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../theme/metrics';

interface FormatOptionProps {
  title: string;
  subtitle: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function FormatOption(rowProps: FormatOptionProps): ReactElement {
  const { isSelected } = rowProps;
  return (
    <Card variant={isSelected ? 'selected' : 'outlined'} style={styles.card}>
      <ListRow
        {...rowProps}
        trailing={!isSelected && <Icon name="circle-outline" color="fieldBorder" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0, paddingHorizontal: spacing.md } });
