import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Icon, type IconName } from '../../components/Icon';
import { useIsShortWhileTyping } from '../../components/keypad/useIsShortWhileTyping';
import { Row } from '../../components/Row';
import { getDisplayTotals } from '../../reports/displayTotals';
import { useUnitSystem } from '../../store/AppContext';
import { useOpenProjectStore } from '../../store/OpenProjectContext';
import type { LiveResult } from '../../store/openProjectStore';
import { useStoreWhileFocused } from '../../store/useStoreWhileFocused';
import type { ColorRole } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import { getUnitLabel } from '../../units/conversions';
import { formatNumber, formatQuantityParts } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { DraftStrip } from './DraftStrip';

interface TotalColumn {
  label: string;
  shortLabel: string;
  icon: IconName;
  color: ColorRole;
}

const columns: TotalColumn[] = [
  { label: 'Heating', shortLabel: 'Heating', icon: 'fire', color: 'onPanelHeating' },
  { label: 'Sensible cooling', shortLabel: 'Sensible', icon: 'snowflake', color: 'onPanelCooling' },
  { label: 'Latent cooling', shortLabel: 'Latent', icon: 'water', color: 'onPanelCooling' },
  { label: 'Total cooling', shortLabel: 'Cooling', icon: 'gauge', color: 'onPanel' },
];

/** In less height the focused field needs the panel's space. */
const MIN_HEIGHT_WHILE_TYPING = 480;
const NO_VALUE = '–';
/** The most characters that fit a quarter of a small phone at full size. */
const MAX_LARGE_NUMBER_LENGTH = 6;

function formatNumbers(result: LiveResult, unitSystem: UnitSystem): string[] {
  if (result.status !== 'calculated') return [];
  const { totals } = result.loads;
  const { heating, sensible, latent } = getDisplayTotals(totals, unitSystem);
  return [
    ...[heating, sensible, latent].map((load) => formatNumber(load, 0)),
    formatQuantityParts(totals.coolingTotalBtuh, 'capacity', unitSystem).number,
  ];
}

/** The live totals, in view on every workspace screen unless the keys need their space. */
export function TotalsPanel({ onPressDraft }: { onPressDraft: () => void }): ReactElement | null {
  const styles = useStyles();
  // Unlike `useLiveResult`, this is not deferred, so new totals paint first.
  const result = useStoreWhileFocused(useOpenProjectStore(), (state) => state.result);
  const unitSystem = useUnitSystem();
  const { isTablet, isSplit, gutter } = useLayout();
  if (useIsShortWhileTyping(MIN_HEIGHT_WHILE_TYPING)) return null;

  const numbers = formatNumbers(result, unitSystem);
  const hasLongNumber = numbers.some((number) => number.length > MAX_LARGE_NUMBER_LENGTH);
  return (
    <Card
      variant="panel"
      style={[styles.panel, !isSplit && styles.narrowPanel, { marginHorizontal: gutter }]}
    >
      <View style={[styles.columns, isTablet && styles.tabletColumns]}>
        {columns.map(({ label, shortLabel, icon, color }, index) => {
          const number = numbers[index] ?? NO_VALUE;
          const isLast = index === columns.length - 1;
          const unit = getUnitLabel(isLast ? 'capacity' : 'heatFlow', unitSystem);
          return (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label} load: ${number === NO_VALUE ? 'none yet' : `${number} ${unit}`}`}
              style={[isTablet ? styles.tabletColumn : styles.column, index > 0 && styles.divided]}
            >
              {isTablet ? (
                <>
                  <Row style={styles.tabletLabel}>
                    <Icon name={icon} size={17} color={color} />
                    <AppText
                      variant="heading"
                      color="onPanelSecondary"
                      maxScale={1}
                      style={styles.shrinks}
                    >
                      {label}
                    </AppText>
                  </Row>
                  <Figure
                    {...{ number, unit }}
                    variant="keyFigure"
                    color="onPanel"
                    unitColor="onPanelSecondary"
                  />
                </>
              ) : (
                <>
                  <AppText variant="caption" color={color} maxScale={1.2}>
                    {shortLabel}
                  </AppText>
                  <AppText
                    variant={hasLongNumber ? 'rowTitle' : 'title'}
                    weight="heavy"
                    color="onPanel"
                    maxScale={1.1}
                    isTabular
                  >
                    {number}
                  </AppText>
                  <AppText
                    variant="caption"
                    weight="medium"
                    color="onPanelSecondary"
                    maxScale={1.2}
                  >
                    {unit}
                  </AppText>
                </>
              )}
            </View>
          );
        })}
      </View>
      <DraftStrip result={result} onPress={onPressDraft} />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { marginTop: spacing.md, padding: 0, gap: 0 },
  // Keeps scrolled content from touching the panel.
  narrowPanel: { marginBottom: spacing.xs },
  columns: { flexDirection: 'row', paddingVertical: spacing.sm },
  tabletColumns: { paddingVertical: spacing.md },
  column: { flex: 1, alignItems: 'center' },
  tabletColumn: { flex: 1, justifyContent: 'space-between', paddingLeft: spacing.lg },
  tabletLabel: { gap: 6 },
  shrinks: { flexShrink: 1 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.panelDivider },
}));
