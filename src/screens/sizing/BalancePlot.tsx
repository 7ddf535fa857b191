import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import type { HeatPumpBalance } from '../../calculation/sizing/heatPumpBalance';
import {
  BALANCE_CHART_FONT_SIZE,
  BALANCE_CHART_TITLE,
  createBalanceChart,
  listBalanceLegend,
} from '../../charts/balanceChart';
import { AppText } from '../../components/AppText';
import { Swatch } from '../../components/charts/Swatch';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { useUnitSystem } from '../../store/AppContext';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { fontFamilies } from '../../theme/typography';

const HEIGHT = 256;

interface BalancePlotProps {
  balance: HeatPumpBalance;
  /** The text equivalent. */
  summary: string;
  width: number;
}

export function BalancePlot({ balance, summary, width }: BalancePlotProps): ReactElement {
  const { colors } = useTheme();
  const chart = createBalanceChart(balance, { width, height: HEIGHT }, useUnitSystem());
  const { plot, design, callout } = chart;
  const tickLabelX = plot.left - 8;
  return (
    <Column gap="xs">
      <View accessible role="img" aria-label={`${BALANCE_CHART_TITLE}: ${summary}`}>
        <Svg width={width} height={HEIGHT}>
          <G stroke={colors.cardBorder}>
            {chart.yTicks.map(({ position }) => (
              <Line key={position} x1={plot.left} x2={plot.right} y1={position} y2={position} />
            ))}
          </G>
          {chart.backupPath ? <Path d={chart.backupPath} fill={colors.selection} /> : null}
          <Line
            x1={design.position}
            x2={design.position}
            y1={plot.top - 6}
            y2={plot.bottom}
            stroke={colors.fieldBorder}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
          <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
            <Path d={chart.heatLossPath} stroke={colors.heatingGraphic} />
            <Path d={chart.outputPath} stroke={colors.title} />
          </G>
          <G
            fill={colors.secondaryText}
            fontFamily={fontFamilies.medium}
            fontSize={BALANCE_CHART_FONT_SIZE}
          >
            <Text x={tickLabelX} y={plot.top - 14} textAnchor="end">
              {chart.yUnit}
            </Text>
            <Text x={design.labelX} y={plot.top - 14} fontFamily={fontFamilies.bold}>
              {design.label}
            </Text>
            {chart.yTicks.map(({ position, label }) => (
              <Text key={position} x={tickLabelX} y={position + 4} textAnchor="end">
                {label}
              </Text>
            ))}
            {chart.xTicks.map(({ position, label }) => (
              <Text key={position} x={position} y={plot.bottom + 18} textAnchor="middle">
                {label}
              </Text>
            ))}
          </G>
          {callout && (
            <G>
              <Circle
                cx={callout.marker.x}
                cy={callout.marker.y}
                r={6.5}
                fill={colors.card}
                stroke={colors.title}
                strokeWidth={3}
              />
              <Rect
                {...callout.box}
                rx={radii.inset}
                fill={colors.panel}
                stroke={colors.panelBorder}
              />
              <Text
                {...callout.labelAnchor}
                textAnchor="middle"
                fill={colors.onPanel}
                fontFamily={fontFamilies.bold}
                fontSize={BALANCE_CHART_FONT_SIZE + 1}
              >
                {callout.label}
              </Text>
            </G>
          )}
        </Svg>
      </View>
      <Row wraps gap="md" justify="center" style={styles.legend}>
        {listBalanceLegend(chart).map(({ label, color }) => (
          <Row key={label}>
            <Swatch color={colors[color]} />
            <AppText variant="label">{label}</AppText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ legend: { rowGap: 2 } });
