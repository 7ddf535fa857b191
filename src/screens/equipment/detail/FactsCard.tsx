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

/** Without buttons the facts form two columns across a phone. */
const MIN_FACT_WIDTH = 130;
/** The buttons wrap below facts that would be narrower than this. */
const MIN_FACTS_WIDTH = 240;

interface FactsCardProps extends PropsWithChildren {
  unit: Equipment;
  projectName: string | undefined;
}

/** The fields that `NameplatePanel` does not show in full. Its children are buttons. */
export function FactsCard({ unit, projectName, children }: FactsCardProps): ReactElement {
  const { fontScale } = useTheme();
  const minFactWidth = children ? 0 : fontScale * MIN_FACT_WIDTH;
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
      <Row
        wraps
        gap="md"
        align="flex-start"
        style={[styles.facts, { flexBasis: fontScale * MIN_FACTS_WIDTH }]}
      >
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
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  // With flexShrink, Yoga ignores the flexBasis of a row's only flexible child and never wraps it.
  facts: { flexGrow: 1, maxWidth: '100%', columnGap: spacing.xl },
  fact: { flexShrink: 1 },
});
