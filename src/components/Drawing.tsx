import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';

interface DrawingPaths {
  /** Closed shapes in the card color. */
  body: string;
  /** Closed shapes in the glass color. */
  glass: string;
  lines: string;
}

/** Paths on a 160 × 140 canvas. */
const drawings = {
  house: {
    body: 'M86 80h22v38H86z',
    glass: 'M50 74h22v22H50z',
    lines: 'M22 68 80 22l58 46M36 58v60M124 58v60M8 118h144',
  },
  room: {
    body: 'M32 34h96v80H32z',
    glass: 'M56 29h36v10H56zM27 60h10v30H27z',
    lines: 'M112 114V88a26 26 0 0 0-26 26',
  },
  wall: {
    body: 'M28 42h104v76H28z',
    glass: 'M62 67h36v26H62z',
    lines: 'M28 67h104M28 93h104M80 42v25M80 93v25M12 118h136',
  },
  window: {
    body: 'M34 108h92v10H34z',
    glass: 'M44 28h72v80H44z',
    lines: 'M80 28v80M44 68h72',
  },
  skylight: {
    body: 'M44 48h72l26 62H18z',
    glass: 'M64 62h32l7 34H57z',
    lines: 'M80 62v34',
  },
  chart: {
    body: 'M38 78h22v40H38zM100 62h22v56h-22z',
    glass: 'M69 36h22v82H69z',
    lines: 'M16 118h128',
  },
  equipment: {
    body: 'M26 44h108v66H26z',
    glass: 'M42 77a22 22 0 1 0 44 0 22 22 0 1 0-44 0z',
    lines: 'M64 55v44M42 77h44M102 62h18M102 77h18M102 92h18M42 110v8M118 110v8M10 118h140',
  },
  search: {
    body: 'M38 66a36 36 0 1 0 72 0 36 36 0 1 0-72 0z',
    glass: 'M50 66a24 24 0 1 0 48 0 24 24 0 1 0-48 0z',
    lines: 'M100 92l26 26',
  },
  warning: {
    body: 'M80 26l54 92H26z',
    glass: '',
    lines: 'M80 60v26M80 101v1',
  },
} satisfies Record<string, DrawingPaths>;
export type DrawingName = keyof typeof drawings;

export function Drawing({ name }: { name: DrawingName }): ReactElement {
  const { colors } = useTheme();
  const { body, glass, lines } = drawings[name];
  return (
    <Svg aria-hidden width={160} height={140} viewBox="0 0 160 140">
      <Circle cx={80} cy={70} r={68} fill={colors.iconTile} />
      <Circle cx={142} cy={20} r={13} fill={colors.indicator} />
      <G stroke={colors.title} strokeWidth={4.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d={body} fill={colors.card} />
        <Path d={glass} fill={colors.glass} strokeWidth={3.5} />
        <Path d={lines} fill="none" />
      </G>
    </Svg>
  );
}
