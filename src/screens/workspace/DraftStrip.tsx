import type { ReactElement } from 'react';

import { describeDraftReason } from '../../calculation/draftReasonText';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useUnitSystem } from '../../store/AppContext';
import type { LiveResult } from '../../store/openProjectStore';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';
import type { UnitSystem } from '../../units/quantityKinds';

const STRIP_HEIGHT = 32;

const draftBadge = { label: 'Draft', tone: 'warning' } as const;
const errorBadge = { label: 'Error', tone: 'danger' } as const;

const statusTexts = {
  missingCity: 'Pick a city',
  noRooms: 'Add a room to see loads',
  failed: 'The loads could not be calculated',
};

function describeWhatIsMissing(result: LiveResult, unitSystem: UnitSystem): string | undefined {
  if (result.status !== 'calculated') return statusTexts[result.status];
  const [firstReason, ...otherReasons] = result.draftReasons;
  if (!firstReason) return undefined;
  const { title } = describeDraftReason(firstReason, unitSystem);
  return otherReasons.length > 0 ? `${title} · ${otherReasons.length} more` : title;
}

interface DraftStripProps {
  result: LiveResult;
  onPress: () => void;
}

/** The last line of the totals panel while its figures are not final. */
export function DraftStrip({ result, onPress }: DraftStripProps): ReactElement | null {
  const styles = useStyles();
  const text = describeWhatIsMissing(result, useUnitSystem());
  if (text === undefined) return null;
  const badge = result.status === 'failed' ? errorBadge : draftBadge;
  return (
    <Touchable
      label={`${badge.label}: ${text}`}
      onPress={onPress}
      hitSlop={{ top: TOUCH_TARGET_SIZE - STRIP_HEIGHT }}
      style={styles.strip}
    >
      <Badge {...badge} />
      <AppText variant="label" color="onPanel" numberOfLines={1} maxScale={1.2} style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-right" size={18} color="onPanelSecondary" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    minHeight: STRIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.panelDivider,
  },
  text: { flexShrink: 1 },
}));
