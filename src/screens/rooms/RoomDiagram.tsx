import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRoomPlan, toPlanOpening, type PlanOpening } from '../../charts/roomPlan';
import { getOpeningKind } from '../../domain/openingEdits';
import type { CompassOrientation } from '../../domain/orientation';
import { countOpenings, type Surface } from '../../domain/room';
import {
  getLayoutAreaFt2,
  roomSides,
  type RoomLayout,
  type RoomSide,
} from '../../domain/roomLayout';
import { useUnitSystem } from '../../store/AppContext';
import { useProject } from '../../store/OpenProjectContext';
import { formatQuantity } from '../../units/formatQuantity';
import { NorthButton } from './NorthButton';
import { PlanCaption } from './PlanCaption';
import { PlanDrawing } from './PlanDrawing';
import { PlanSide } from './PlanSide';

export const MIN_DIAGRAM_HEIGHT = 250;
const MAX_DIAGRAM_HEIGHT = 380;
/** Applies until the first layout pass. */
const INITIAL_SIZE = { width: 328, height: MIN_DIAGRAM_HEIGHT };

interface RoomDiagramProps {
  layout: RoomLayout;
  ceilingHeightFt: number;
  surfaces?: readonly Surface[];
  selectedSide?: RoomSide;
  onPressSide: (side: RoomSide) => void;
  onTurn: (topOrientation: CompassOrientation) => void;
}

/** The room to scale, seen from above. It fills the spare height of its column. */
export function RoomDiagram({
  layout,
  ceilingHeightFt,
  surfaces = [],
  selectedSide,
  onPressSide,
  onTurn,
}: RoomDiagramProps): ReactElement {
  const unitSystem = useUnitSystem();
  const glazingTypes = useProject((project) => project.glazingTypes);
  const [{ width, height }, setSize] = useState(INITIAL_SIZE);
  const plan = createRoomPlan(layout, width, height);
  const hasExposedSide = roomSides.some((side) => layout.sides[side].exposure !== 'inside');
  const ceilingHeight = formatQuantity(ceilingHeightFt, 'length', unitSystem);

  function getOpenings(side: RoomSide): PlanOpening[] {
    const openings = surfaces.find((surface) => surface.layoutPart === side)?.openings ?? [];
    return openings.map((opening) =>
      toPlanOpening(opening, getOpeningKind({ glazingTypes }, opening.typeId)),
    );
  }

  return (
    <View
      role="group"
      aria-label="Room diagram"
      onLayout={({ nativeEvent }) => {
        // A screen that another covers measures 0 wide.
        if (nativeEvent.layout.width > 0) setSize(nativeEvent.layout);
      }}
      style={styles.diagram}
    >
      <View style={StyleSheet.absoluteFill}>
        <PlanDrawing {...{ width, height, plan, layout, getOpenings, selectedSide }} />
      </View>
      <PlanCaption
        floor={plan.floor}
        area={formatQuantity(getLayoutAreaFt2(layout), 'area', unitSystem)}
        note={hasExposedSide ? `${ceilingHeight} ceiling` : 'Tap outside walls'}
      />
      {roomSides.map((side) => (
        <PlanSide
          key={side}
          {...{ plan, layout, side }}
          openingCount={countOpenings(getOpenings(side))}
          isSelected={side === selectedSide}
          onPress={() => onPressSide(side)}
        />
      ))}
      <NorthButton
        topOrientation={layout.topOrientation}
        northAngleDegrees={plan.northAngleDegrees}
        onChange={onTurn}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { flexGrow: 1, minHeight: MIN_DIAGRAM_HEIGHT, maxHeight: MAX_DIAGRAM_HEIGHT },
});
