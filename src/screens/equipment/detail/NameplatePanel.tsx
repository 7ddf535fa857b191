import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Figure } from '../../../components/Figure';
import { Row } from '../../../components/Row';
import {
  equipmentFieldLabels,
  formatEquipmentCaption,
  formatEquipmentName,
  type Equipment,
} from '../../../domain/equipment';
import { spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { splitCapacity } from './splitCapacity';

/** About two lines of the largest type on a phone. */
const MAX_LARGE_NAME_LENGTH = 36;

/** The name and the key figures. They wrap under the name when the panel is narrow. */
export function NameplatePanel({ unit }: { unit: Equipment }): ReactElement {
  const styles = useStyles();
  const name = formatEquipmentName(unit);
  const capacity = splitCapacity(unit.capacity);
  const installYear = unit.installDate?.slice(0, 4);
  const figures = [
    ...(capacity ? [{ label: equipmentFieldLabels.capacity, ...capacity }] : []),
    ...(installYear ? [{ label: 'Installed', number: installYear, unit: '' }] : []),
  ];
  return (
    <Card variant="panel" style={styles.panel}>
      <Column gap="xs" style={styles.name}>
        <AppText variant="heading" color="onPanelSecondary" numberOfLines={5} maxScale={1.5}>
          {formatEquipmentCaption(unit, unit.site)}
        </AppText>
        <AppText
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'keyFigure'}
          role="heading"
          color="onPanel"
          selectable
        >
          {name}
        </AppText>
      </Column>
      {figures.length > 0 && (
        <Row wraps gap="lg" align="stretch" style={styles.figures}>
          {figures.map(({ label, ...figure }, index) => (
            <Column key={label} accessible gap="xs" style={index > 0 && styles.divided}>
              <AppText variant="heading" color="onPanelSecondary" maxScale={1.3}>
                {label}
              </AppText>
              <Figure
                {...figure}
                variant="keyFigure"
                color="onPanel"
                unitColor="onPanelSecondary"
              />
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  figures: { flexShrink: 1, rowGap: spacing.sm },
  divided: { paddingLeft: spacing.lg, borderLeftWidth: 1, borderLeftColor: colors.panelDivider },
}));
