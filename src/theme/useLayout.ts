import { useWindowDimensions } from 'react-native';

import { breakpoints, spacing } from './metrics';

const TABLET_GUTTER = 20;

interface Layout {
  width: number;
  isTablet: boolean;
  /** Whether the workspace has its sidebar and Equipment shows list and detail together. */
  isSplit: boolean;
  /** The horizontal margin of a page. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const isTablet = width >= breakpoints.tablet;
  return {
    width,
    isTablet,
    isSplit: width >= breakpoints.split,
    gutter: isTablet ? TABLET_GUTTER : spacing.lg,
  };
}
