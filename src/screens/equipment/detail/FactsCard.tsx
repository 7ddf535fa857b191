import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { equipmentFieldLabels, type Equipment } from '../../../domain/equipment';
import { formatInstallDate } from '../../../domain/installDate';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { splitCapacity } from './splitCapacity';

/** Two facts fit across a phone, and four beside the buttons of the split view. */
const minFactWidths = { alone: 130, besideButtons: 100 };

interface FactsCardProps extends PropsWithChildren {
  unit: Equipment;
  projectName: string | undefined;
}

/** The fields that `NameplatePanel` does not show in full. Its children are buttons. */
export function FactsCard({ unit, projectName, children }: FactsCardProps): ReactElement {
  const { fontScale } = useTheme();
  const minFactWidth = fontScale * (children ? minFactWidths.besideButtons : minFactWidths.alone);
  const { installDate } = unit;
  const facts = [
    [equipmentFieldLabels.serial, unit.serial || 'Not recorded'],
    [equipmentFieldLabels.refrigerant, unit.refrigerant],
    [equipmentFieldLabels.capacity, splitCapacity(unit.capacity) ? undefined : unit.capacity],
    [
      equipmentFieldLabels.installDate,
      installDate?.includes('-') && formatInstallDate(installDate),
    ],
    [equipmentFieldLabels.location, unit.location],
    [equipmentFieldLabels.projectId, projectName],
  ] as const;
  return (
    <Card style={styles.card}>
      <Row wraps gap="md" align="flex-start" style={styles.facts}>
        {facts
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <Column key={label} accessible style={[styles.fact, { minWidth: minFactWidth }]}>
              <AppText variant="secondary">{label}</AppText>
              <AppText variant="rowTitle" selectable>
                {value}
              </AppText>
            </Column>
          ))}
      </Row>
      {children ? <Row>{children}</Row> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  facts: { flex: 1 },
  fact: { flexShrink: 1 },
});
