import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text, type LineProps } from 'react-native-svg';

import type { GlassCurve } from '../../calculation/glassCurve';
import { createGlassCurveChart, glassCurveLabels } from '../../charts/glassCurveChart';
import { useUnitSystem } from '../../store/AppContext';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { fontFamilies } from '../../theme/typography';
import { formatQuantity } from '../../units/formatQuantity';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { LegendItem } from './LegendItem';

const HEIGHT = 210;
const MIN_INLINE_LEGEND_WIDTH = 660;
const margins = { left: 54, top: 10, right: 8, bottom: 26 };

interface GlassCurvePlotProps {
  curve: GlassCurve;
  width: number;
}

/** The hourly gain through glass against its daily average. Its caption is the text equivalent. */
export function GlassCurvePlot({ curve, width }: GlassCurvePlotProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const isLegendInline = width >= MIN_INLINE_LEGEND_WIDTH * fontScale;
  const unitSystem = useUnitSystem();
  const plot = { ...margins, right: width - margins.right, bottom: HEIGHT - margins.bottom };
  const chart = createGlassCurveChart(curve, plot, unitSystem);
  const getLevel = (y: number): LineProps => ({ x1: plot.left, x2: plot.right, y1: y, y2: y });
  const formatLoad = (btuh: number): string => formatQuantity(btuh, 'heatFlow', unitSystem);
  return (
    <Column gap="md">
      <AppText variant="bodySmall">{chart.summary}</AppText>
      <View accessible role="img" aria-label={`${glassCurveLabels.title}: ${chart.summary}`}>
        <Svg width={width} height={HEIGHT}>
          {chart.yTicks.map(({ position, label }) => (
            <Line key={label} {...getLevel(position)} stroke={colors.cardBorder} />
          ))}
          <Path d={chart.areaPath} fill={colors.coolingGraphic} fillOpacity={0.14} />
          <G strokeWidth={1.5} strokeDasharray="6 4">
            <Line {...getLevel(chart.meanY)} stroke={colors.secondaryText} />
            <Line {...getLevel(chart.limitY)} stroke={colors.indicator} />
          </G>
          <G stroke={colors.coolingGraphic} strokeWidth={3} strokeLinejoin="round">
            <Path d={chart.linePath} fill="none" />
            <Circle cx={chart.peak.x} cy={chart.peak.y} r={5} fill={colors.card} />
          </G>
          <G fill={colors.secondaryText} fontFamily={fontFamilies.medium} fontSize={12}>
            {chart.yTicks.map(({ position, label }) => (
              <Text key={label} x={plot.left - 8} y={position + 4} textAnchor="end">
                {label}
              </Text>
            ))}
            {chart.xTicks.map(({ position, label }) => (
              <Text key={label} x={position} y={HEIGHT - 6} textAnchor="middle">
                {label}
              </Text>
            ))}
          </G>
        </Svg>
      </View>
      <View style={isLegendInline ? styles.inlineLegend : styles.stackedLegend}>
        <LegendItem
          color={colors.coolingGraphic}
          label={glassCurveLabels.peak}
          value={formatLoad(curve.peakBtuh)}
        />
        <LegendItem
          color={colors.indicator}
          label={glassCurveLabels.limit}
          value={formatLoad(curve.limitBtuh)}
        />
        <LegendItem
          color={colors.secondaryText}
          label={glassCurveLabels.mean}
          value={formatLoad(curve.meanBtuh)}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  inlineLegend: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxl },
  stackedLegend: { gap: spacing.sm },
});
