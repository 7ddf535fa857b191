import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Construction } from '../../catalog/constructions';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useUnitSystem } from '../../store/AppContext';
import { spacing } from '../../theme/metrics';
import { ThermalFigureRow } from './ThermalFigureRow';
import { formatThermalFigures } from './typeText';

interface ConstructionRowProps {
  construction: Construction;
  isSelected: boolean;
  onPick: (construction: Construction) => void;
}

export function ConstructionRow({
  construction,
  isSelected,
  onPick,
}: ConstructionRowProps): ReactElement {
  const { number, name, description } = construction;
  const figures = formatThermalFigures(construction, useUnitSystem());
  return (
    <Touchable
      label={[number, description, ...figures].join(', ')}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPick(construction)}
      style={styles.row}
    >
      {isSelected && <Icon name="check-circle" color="action" />}
      <ThermalFigureRow figures={figures}>
        <AppText variant="rowTitle" color={isSelected ? 'action' : 'text'}>
          {name}
        </AppText>
        <AppText variant="secondary">{`${number} · ${description}`}</AppText>
      </ThermalFigureRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
