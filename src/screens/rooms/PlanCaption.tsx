import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlotArea } from '../../charts/axis';
import { AppText } from '../../components/AppText';

/** Below these sizes the floor has space for the area alone, or for no text. */
const MIN_TWO_LINE_SIZE = { width: 130, height: 70 };
const MIN_ONE_LINE_WIDTH = 64;

interface PlanCaptionProps {
  floor: PlotArea;
  area: string;
  note: string;
}

export function PlanCaption({ floor, area, note }: PlanCaptionProps): ReactElement | null {
  const width = floor.right - floor.left;
  const height = floor.bottom - floor.top;
  const hasTwoLines = width >= MIN_TWO_LINE_SIZE.width && height >= MIN_TWO_LINE_SIZE.height;
  if (width < MIN_ONE_LINE_WIDTH) return null;
  return (
    <View style={[styles.caption, { left: floor.left, top: floor.top, width, height }]}>
      <AppText variant={hasTwoLines ? 'figure' : 'caption'} color="title" maxScale={1.2}>
        {area}
      </AppText>
      {hasTwoLines && (
        <AppText variant="secondary" align="center" maxScale={1.2}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
