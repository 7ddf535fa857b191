import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { createSidePaths, type PlanOpening, type RoomPlan } from '../../charts/roomPlan';
import { roomSides, type RoomLayout, type RoomSide } from '../../domain/roomLayout';
import { useTheme } from '../../theme/ThemeProvider';

const WALL_THICKNESS = 10;

interface PlanDrawingProps {
  width: number;
  height: number;
  plan: RoomPlan;
  layout: RoomLayout;
  getOpenings: (side: RoomSide) => PlanOpening[];
  selectedSide: RoomSide | undefined;
}

export function PlanDrawing({
  width,
  height,
  plan,
  layout,
  getOpenings,
  selectedSide,
}: PlanDrawingProps): ReactElement {
  const { colors } = useTheme();
  const { left, top, right, bottom } = plan.floor;
  const wallColors = {
    outside: colors.title,
    garage: colors.fieldBorder,
    belowGrade: colors.series.ceilingsAndRoofs,
    inside: colors.fieldBorder,
  };
  // The selected wall is drawn last, so that its color covers both of its corners.
  const sides = [...roomSides]
    .sort((first, second) => Number(first === selectedSide) - Number(second === selectedSide))
    .map((side) => ({
      side,
      color: side === selectedSide ? colors.indicator : wallColors[layout.sides[side].exposure],
      ...createSidePaths(plan, layout, side, getOpenings(side)),
    }));
  const joinPaths = (name: 'insideWall' | 'doorGaps' | 'doorSwings' | 'windows'): string =>
    sides.map((side) => side[name]).join('');
  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect x={left} y={top} width={right - left} height={bottom - top} fill={colors.floorPlan} />
      <G fill="none">
        <Path d={plan.gridPath} stroke={colors.floorPlanGrid} />
        <Path
          d={joinPaths('insideWall')}
          stroke={wallColors.inside}
          strokeWidth={2.5}
          strokeDasharray="8 6"
        />
        {sides.map(({ side, color, exposedWall }) => (
          <Path
            key={side}
            d={exposedWall}
            stroke={color}
            strokeWidth={WALL_THICKNESS}
            strokeLinecap="square"
          />
        ))}
        <Path
          d={joinPaths('doorGaps')}
          stroke={colors.floorPlan}
          strokeWidth={WALL_THICKNESS + 1}
        />
        <Path d={joinPaths('doorSwings')} stroke={colors.title} strokeWidth={1.5} />
      </G>
      <Path
        d={joinPaths('windows')}
        fill={colors.glass}
        stroke={colors.coolingText}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
