/** Clockwise from north, 45° apart. */
export const compassOrientations = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassOrientation = (typeof compassOrientations)[number];

export const orientations = [...compassOrientations, 'horizontal'] as const;
export type Orientation = (typeof orientations)[number];

export const orientationLabels: Record<Orientation, string> = {
  N: 'North',
  NE: 'Northeast',
  E: 'East',
  SE: 'Southeast',
  S: 'South',
  SW: 'Southwest',
  W: 'West',
  NW: 'Northwest',
  horizontal: 'Horizontal',
};

/** Turns `orientation` clockwise by `stepCount` × 45°; a negative count turns it back. */
export function rotateOrientation(
  orientation: CompassOrientation,
  stepCount: number,
): CompassOrientation {
  const index = (compassOrientations.indexOf(orientation) + stepCount) % compassOrientations.length;
  return compassOrientations.at(index) ?? orientation;
}
