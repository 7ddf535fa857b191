import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import type { EnvelopeType } from '../../domain/envelopeType';
import type { GlazingType } from '../../domain/glazingType';
import { useUnitSystem } from '../../store/AppContext';
import { BORDER_WIDTH, radii, spacing } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import { ThermalFigureRow } from './ThermalFigureRow';
import { describeType, formatThermalFigures } from './typeText';

const ACTION_CELL_WIDTH = 116;

interface TypeRowProps {
  type: EnvelopeType | GlazingType;
  icon: IconName;
  usage: string;
  /** The rows of a group draw one card between them. */
  isFirst: boolean;
  isLast: boolean;
  /** Leaves the width of a Confirm chip, so that the figures of all rows align. */
  hasAssumedSibling: boolean;
  onOpen: () => void;
  onConfirm: () => void;
}

export function TypeRow({
  type,
  icon,
  usage,
  isFirst,
  isLast,
  hasAssumedSibling,
  onOpen,
  onConfirm,
}: TypeRowProps): ReactElement {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const { fontScale } = useTheme();
  const unitSystem = useUnitSystem();
  const figures = formatThermalFigures(type, unitSystem);
  const description = describeType(type, unitSystem);
  const spokenParts = [type.name, type.isAssumed && 'assumed', description, ...figures, usage];
  const hasInlineChip = isTablet && type.isAssumed;
  const actionCellStyle = [styles.actionCell, { minWidth: ACTION_CELL_WIDTH * fontScale }];
  const assumedBadge = type.isAssumed && <Badge label="Assumed" tone="warning" />;
  const confirmChip = type.isAssumed && (
    <Chip label="Confirm" spokenLabel={`Confirm ${type.name}`} icon="check" onPress={onConfirm} />
  );
  return (
    <Column style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      <Row gap="md">
        <Touchable
          label={spokenParts.filter(Boolean).join(', ')}
          onPress={onOpen}
          style={styles.row}
        >
          {isTablet && <IconTile icon={icon} />}
          <ThermalFigureRow figures={figures}>
            <Row>
              <AppText variant="rowTitle" numberOfLines={3} style={styles.name}>
                {type.name}
              </AppText>
              {isTablet && assumedBadge}
            </Row>
            <AppText variant="secondary">
              {isTablet ? `${description} · ${usage}` : description}
            </AppText>
            {!isTablet && (
              <AppText variant="secondary" numberOfLines={2}>
                {usage}
              </AppText>
            )}
          </ThermalFigureRow>
          {!hasInlineChip && (
            <Column style={isTablet && hasAssumedSibling && actionCellStyle}>
              <Icon name="chevron-right" color="secondaryText" />
            </Column>
          )}
        </Touchable>
        {hasInlineChip && <Column style={actionCellStyle}>{confirmChip}</Column>}
      </Row>
      {!isTablet && type.isAssumed && (
        <Row wraps justify="space-between" style={styles.assumption}>
          {assumedBadge}
          {confirmChip}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    borderBottomWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  name: { flexShrink: 1 },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  actionCell: { alignItems: 'flex-end' },
  assumption: { paddingBottom: spacing.md },
}));
