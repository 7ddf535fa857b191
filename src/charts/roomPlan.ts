import { getRow } from '../catalog/getRow';
import type { OpeningKind } from '../domain/openingEdits';
import { compassOrientations } from '../domain/orientation';
import type { Opening } from '../domain/room';
import {
  getExposedLengthFt,
  getSideLengthFt,
  roomSides,
  type RoomLayout,
  type RoomSide,
} from '../domain/roomLayout';
import { sumValues } from '../units/rounding';
import type { PlotArea, Point } from './axis';
import { createLinePath, formatPoint } from './svgPath';

/** The space around the rectangle, for labels and touch targets. */
const PLAN_MARGIN = 42;
const LABEL_DISTANCE = 23;
const MIN_TOUCH_LENGTH = 48;
/** A narrower room is drawn at this width, so that opposite sides can be tapped separately. */
const MIN_SIDE_LENGTH = 24;
const MIN_GRID_SPACING = 8;
const MAX_DRAWN_OPENING_COUNT = 24;
/** Openings are narrowed to this fraction of their wall when they do not fit side by side. */
const MAX_OPENING_FRACTION = 0.9;
const WINDOW_THICKNESS = 12;
const DEGREES_PER_COMPASS_STEP = 45;

const usualHeightsFt: Record<OpeningKind, number> = { window: 4, skylight: 4, door: 80 / 12 };

export interface PlanOpening {
  kind: OpeningKind;
  widthFt: number;
  count: number;
}

/** SVG path data, empty where the side has no such element. */
export interface SidePaths {
  exposedWall: string;
  insideWall: string;
  windows: string;
  doorGaps: string;
  doorSwings: string;
}

export interface RoomPlan {
  floor: PlotArea;
  gridPath: string;
  /** Clockwise from the top of the drawing. */
  northAngleDegrees: number;
}

/** An opening entered by area alone is drawn at the width that a usual height gives it. */
export function toPlanOpening(opening: Opening, kind: OpeningKind): PlanOpening {
  const { widthFt = opening.areaFt2 / usualHeightsFt[kind], count } = opening;
  return { kind, widthFt, count };
}

/** Centers the room to scale in a drawing of `width` × `height`. */
export function createRoomPlan(layout: RoomLayout, width: number, height: number): RoomPlan {
  const scale = Math.min(
    (width - 2 * PLAN_MARGIN) / layout.lengthFt,
    (height - 2 * PLAN_MARGIN) / layout.widthFt,
  );
  const halfWidth = Math.max(MIN_SIDE_LENGTH, layout.lengthFt * scale) / 2;
  const halfHeight = Math.max(MIN_SIDE_LENGTH, layout.widthFt * scale) / 2;
  const floor = {
    left: width / 2 - halfWidth,
    right: width / 2 + halfWidth,
    top: height / 2 - halfHeight,
    bottom: height / 2 + halfHeight,
  };
  const topStepCount = compassOrientations.indexOf(layout.topOrientation);
  return {
    floor,
    gridPath: createGridPath(floor, scale * Math.ceil(MIN_GRID_SPACING / scale)),
    northAngleDegrees: (360 - topStepCount * DEGREES_PER_COMPASS_STEP) % 360,
  };
}

function createGridPath({ left, top, right, bottom }: PlotArea, spacing: number): string {
  const lines: string[] = [];
  for (let x = left + spacing; x < right; x += spacing) {
    lines.push(`M${formatPoint({ x, y: top })}V${bottom}`);
  }
  for (let y = top + spacing; y < bottom; y += spacing) {
    lines.push(`M${formatPoint({ x: left, y })}H${right}`);
  }
  return lines.join('');
}

/** Maps a distance along a side, clockwise, and a distance into the room to a point. */
type LocatePoint = (along: number, inward?: number) => Point;

function createSideAxis(floor: PlotArea, side: RoomSide): { length: number; locate: LocatePoint } {
  const corners = [
    { x: floor.left, y: floor.top },
    { x: floor.right, y: floor.top },
    { x: floor.right, y: floor.bottom },
    { x: floor.left, y: floor.bottom },
  ];
  const sideIndex = roomSides.indexOf(side);
  const start = getRow(corners, sideIndex);
  const end = getRow(corners, (sideIndex + 1) % corners.length);
  const directionX = Math.sign(end.x - start.x);
  const directionY = Math.sign(end.y - start.y);
  return {
    length: Math.hypot(end.x - start.x, end.y - start.y),
    locate: (along, inward = 0) => ({
      x: start.x + directionX * along - directionY * inward,
      y: start.y + directionY * along + directionX * inward,
    }),
  };
}

interface OpeningSpan {
  kind: OpeningKind;
  start: number;
  end: number;
}

/** Spaces the openings evenly, since their positions are not measured. */
function spaceOpenings(
  openings: readonly PlanOpening[],
  wallLength: number,
  scale: number,
): OpeningSpan[] {
  const singles = openings
    .flatMap((opening) => Array.from({ length: opening.count }, () => opening))
    .slice(0, MAX_DRAWN_OPENING_COUNT);
  const totalWidthFt = sumValues(singles.map((opening) => opening.widthFt));
  const openingScale = Math.min(scale, (MAX_OPENING_FRACTION * wallLength) / totalWidthFt);
  const gap = (wallLength - totalWidthFt * openingScale) / (singles.length + 1);
  let end = 0;
  return singles.map(({ kind, widthFt }) => {
    const start = end + gap;
    end = start + widthFt * openingScale;
    return { kind, start, end };
  });
}

function createWindowPath({ start, end }: OpeningSpan, locate: LocatePoint): string {
  const half = WINDOW_THICKNESS / 2;
  const corners = [
    locate(start, -half),
    locate(end, -half),
    locate(end, half),
    locate(start, half),
  ];
  return `${createLinePath(corners)}Z`;
}

function createSwingPath(span: OpeningSpan, locate: LocatePoint, maxDepth: number): string {
  const width = span.end - span.start;
  const depth = Math.min(width, maxDepth);
  const leaf = createLinePath([locate(span.start), locate(span.start, depth)]);
  return `${leaf}Q${formatPoint(locate(span.end, depth))} ${formatPoint(locate(span.end))}`;
}

export function createSidePaths(
  { floor }: RoomPlan,
  layout: RoomLayout,
  side: RoomSide,
  openings: readonly PlanOpening[],
): SidePaths {
  const { length, locate } = createSideAxis(floor, side);
  const scale = length / getSideLengthFt(layout, side);
  const exposedLength = getExposedLengthFt(layout, side) * scale;
  const spans = spaceOpenings(openings, exposedLength, scale);
  const doors = spans.filter((span) => span.kind === 'door');
  const windows = spans.filter((span) => span.kind !== 'door');
  const maxSwingDepth = Math.min(floor.right - floor.left, floor.bottom - floor.top) / 3;
  const createSegment = (start: number, end: number): string =>
    end - start < 0.5 ? '' : createLinePath([locate(start), locate(end)]);
  return {
    exposedWall: createSegment(0, exposedLength),
    insideWall: createSegment(exposedLength, length),
    windows: windows.map((span) => createWindowPath(span, locate)).join(''),
    doorGaps: doors.map(({ start, end }) => createSegment(start, end)).join(''),
    doorSwings: doors.map((span) => createSwingPath(span, locate, maxSwingDepth)).join(''),
  };
}

export function getSideLabelCenter({ floor }: RoomPlan, side: RoomSide): Point {
  const { length, locate } = createSideAxis(floor, side);
  return locate(length / 2, -LABEL_DISTANCE);
}

/** Returns the strip over a side and its label. The strips of opposite sides never overlap. */
export function getSideTouchArea({ floor }: RoomPlan, side: RoomSide): PlotArea {
  const { length, locate } = createSideAxis(floor, side);
  const overhang = Math.max(0, MIN_TOUCH_LENGTH - length) / 2;
  const first = locate(-overhang, -PLAN_MARGIN);
  const second = locate(length + overhang, MIN_SIDE_LENGTH / 2);
  return {
    left: Math.min(first.x, second.x),
    top: Math.min(first.y, second.y),
    right: Math.max(first.x, second.x),
    bottom: Math.max(first.y, second.y),
  };
}
