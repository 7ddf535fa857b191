import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FitGauge } from '../../charts/fitGauge';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import type { FitText } from '../../reports/sizing/fitText';
import { radii } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';

const MARKER_WIDTH = 5;

interface FitRowProps {
  text: FitText;
  gauge: FitGauge | undefined;
}

/** One verdict, with a gauge whose green band is the acceptable range. */
export function FitRow({ text, gauge }: FitRowProps): ReactElement {
  const styles = useStyles();
  const { title, verdict, sentence, advice } = text;
  const spokenText = [`${title}: ${verdict.label}`, sentence, advice].filter(Boolean).join('. ');
  return (
    <Column accessible role="group" aria-label={spokenText} gap="xs">
      <Row wraps justify="space-between">
        <AppText variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
        <Badge {...verdict} />
      </Row>
      {gauge && (
        <View style={styles.track}>
          <View
            style={[
              styles.range,
              { left: `${gauge.rangeStartPct}%`, right: `${100 - gauge.rangeEndPct}%` },
            ]}
          />
          {gauge.markerPct !== undefined && (
            <View style={[styles.marker, { left: `${gauge.markerPct}%` }]} />
          )}
        </View>
      )}
      <AppText variant="secondary">{sentence}</AppText>
      {advice ? (
        <AppText variant="secondary" tone={verdict.tone}>
          {advice}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  title: { flexShrink: 1 },
  track: {
    height: 10,
    marginVertical: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.iconTile,
  },
  range: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 3,
    backgroundColor: colors.acceptableRange,
  },
  marker: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.title,
  },
}));
