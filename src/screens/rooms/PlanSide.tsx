import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSideLabelCenter, getSideTouchArea, type RoomPlan } from '../../charts/roomPlan';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { orientationLabels } from '../../domain/orientation';
import {
  getExposedLengthFt,
  getSideOrientation,
  type RoomLayout,
  type RoomSide,
} from '../../domain/roomLayout';
import { sideExposureLabels } from '../../domain/roomLayoutLabels';
import { useUnitSystem } from '../../store/AppContext';
import { getDefaultExposure } from '../../templates/layoutEdits';
import { radii } from '../../theme/metrics';
import { formatCount } from '../../units/formatCount';
import { formatQuantity } from '../../units/formatQuantity';

const LABEL_WIDTH = 230;
const LABEL_HEIGHT = 24;

const labelRotations: Record<RoomSide, string> = {
  top: '0deg',
  right: '90deg',
  bottom: '0deg',
  left: '-90deg',
};

interface PlanSideProps {
  plan: RoomPlan;
  layout: RoomLayout;
  side: RoomSide;
  openingCount: number;
  isSelected: boolean;
  onPress: () => void;
}

/** The label and the touch target of one side. The label is also the diagram's text equivalent. */
export function PlanSide({
  plan,
  layout,
  side,
  openingCount,
  isSelected,
  onPress,
}: PlanSideProps): ReactElement {
  const unitSystem = useUnitSystem();
  const { exposure } = layout.sides[side];
  const isInside = exposure === 'inside';
  const orientation = getSideOrientation(layout, side);
  const length = formatQuantity(getExposedLengthFt(layout, side), 'length', unitSystem);
  const details = isInside ? ['Inside wall'] : [sideExposureLabels[exposure], length];
  const spokenDetails =
    openingCount > 0 ? [...details, formatCount(openingCount, 'opening')] : details;
  const exposedAs = sideExposureLabels[getDefaultExposure(layout)].toLowerCase();
  const { left, top, right, bottom } = getSideTouchArea(plan, side);
  const center = getSideLabelCenter(plan, side);
  const labelColor = isInside ? 'secondaryText' : 'title';
  return (
    <Touchable
      label={`${orientationLabels[orientation]} side: ${spokenDetails.join(', ')}`}
      accessibilityHint={isInside ? `Makes this wall ${exposedAs}` : 'Selects this wall'}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.target, { left, top, width: right - left, height: bottom - top }]}
    >
      <View
        style={[
          styles.label,
          {
            left: center.x - left - LABEL_WIDTH / 2,
            top: center.y - top - LABEL_HEIGHT / 2,
            transform: [{ rotate: labelRotations[side] }],
          },
        ]}
      >
        <AppText
          variant="label"
          weight={isInside ? 'semibold' : 'bold'}
          color={isSelected ? 'action' : labelColor}
          numberOfLines={1}
          maxScale={1.2}
        >
          {[orientation, ...details].join(' · ')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', borderRadius: radii.inset },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
