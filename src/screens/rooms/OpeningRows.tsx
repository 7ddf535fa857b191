import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../components/useStackNavigation';
import { listOpeningTypes } from '../../domain/openingEdits';
import { findRecord } from '../../domain/records';
import type { Surface } from '../../domain/room';
import type { SurfacePath } from '../../domain/roomEdits';
import { useUnitSystem } from '../../store/AppContext';
import { useProject } from '../../store/OpenProjectContext';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { openingIcons } from './roomIcons';
import { describeOpeningSize } from './surfaceText';

interface OpeningRowsProps {
  path: SurfacePath;
  surface: Surface;
}

export function OpeningRows({ path, surface }: OpeningRowsProps): ReactElement | null {
  const navigation = useStackNavigation();
  const unitSystem = useUnitSystem();
  const envelopeTypes = useProject((project) => project.envelopeTypes);
  const glazingTypes = useProject((project) => project.glazingTypes);
  const types = listOpeningTypes({ envelopeTypes, glazingTypes });
  if (surface.openings.length === 0) return null;
  return (
    <Card style={styles.card}>
      {surface.openings.map((opening) => {
        const type = findRecord(types, opening.typeId);
        const amount = `${opening.count} × ${describeOpeningSize(opening, unitSystem)}`;
        return (
          <Touchable
            key={opening.id}
            label={`Edit opening: ${type?.name}, ${amount}`}
            onPress={() => navigation.push('Opening', { ...path, openingId: opening.id })}
            style={styles.row}
          >
            {type && <Icon name={openingIcons[type.kind]} size={20} color="coolingText" />}
            <AppText variant="bodySmall" numberOfLines={2} style={styles.name}>
              {type?.name}
            </AppText>
            <AppText variant="bodySmall" weight="bold" maxScale={1.4} isTabular>
              {amount}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: spacing.md, paddingVertical: 0, borderRadius: radii.inset },
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flex: 1 },
});
