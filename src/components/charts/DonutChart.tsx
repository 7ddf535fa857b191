import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createDonutArcs, type DonutSlice } from '../../charts/donut';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { QuantityParts } from '../../units/formatQuantity';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Row } from '../Row';
import { LegendItem } from './LegendItem';

const MIN_LEGEND_WIDTH = 160;
/** Keeps the legend from wrapping when a device rounds the layout to pixels. */
const ROUNDING_MARGIN = 2;
const THICKNESS_FRACTION = 0.17;
const SLICE_GAP = 3;
const sizes = { min: 140, max: 190 };
/** Below this size, the total needs smaller type to fit inside the ring. */
const MIN_LARGE_SIZE = 170;

interface DonutChartProps {
  /** Names the chart for screen readers. */
  label: string;
  slices: readonly DonutSlice[];
  total: QuantityParts;
  /** Shown in place of the legend when there are no slices. */
  emptyText: string;
  /** The width available to the ring and its legend. */
  width: number;
}

/** A ring with its total inside. The legend is its text equivalent, and wraps under it. */
export function DonutChart({
  label,
  slices,
  total,
  emptyText,
  width,
}: DonutChartProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const legendWidth = MIN_LEGEND_WIDTH * fontScale;
  const freeWidth = Math.floor(width - legendWidth - spacing.lg - ROUNDING_MARGIN);
  const size = freeWidth < sizes.min ? sizes.max : Math.min(freeWidth, sizes.max);
  const thickness = Math.round(size * THICKNESS_FRACTION);
  const arcs = createDonutArcs(slices, { size, thickness, gap: SLICE_GAP });
  return (
    <Row wraps gap="lg" justify="center">
      <View accessible role="img" aria-label={`${label}: ${total.number} ${total.unit}`}>
        <Svg width={size} height={size}>
          {arcs.length === 0 && (
            <Circle
              cx={size / 2}
              cy={size / 2}
              r={(size - thickness) / 2}
              fill="none"
              stroke={colors.divider}
              strokeWidth={thickness}
            />
          )}
          {arcs.map((arc) => (
            <Path key={arc.key} d={arc.path} fill={colors.series[arc.key]} />
          ))}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.center]}>
          <AppText
            variant={size < MIN_LARGE_SIZE ? 'rowTitle' : 'figure'}
            weight="heavy"
            color="title"
            maxScale={1.1}
            isTabular
          >
            {total.number}
          </AppText>
          <AppText variant="secondary" maxScale={1.3}>
            {total.unit}
          </AppText>
        </View>
      </View>
      <Column gap="sm" style={[styles.legend, { flexBasis: legendWidth }]}>
        {slices.length === 0 && (
          <AppText variant="bodySmall" color="secondaryText">
            {emptyText}
          </AppText>
        )}
        {slices.map((slice) => (
          <LegendItem
            key={slice.key}
            color={colors.series[slice.key]}
            label={slice.label}
            value={slice.percentText}
          />
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  // With flexShrink, Yoga ignores the flexBasis of a row's only flexible child and never wraps it.
  legend: { flexGrow: 1, maxWidth: '100%' },
});
