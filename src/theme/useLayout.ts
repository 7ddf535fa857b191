import { createContext, use } from 'react';

import { breakpoints, spacing } from './metrics';

const TABLET_GUTTER = 20;

interface Layout {
  /** The window's width inside the safe area. */
  width: number;
  isTablet: boolean;
  /** Whether the workspace has its sidebar and Equipment shows list and detail together. */
  isSplit: boolean;
  /** The horizontal margin of a page. */
  gutter: number;
}

export function createLayout(width: number): Layout {
  const isTablet = width >= breakpoints.tablet;
  return {
    width,
    isTablet,
    isSplit: width >= breakpoints.split,
    gutter: isTablet ? TABLET_GUTTER : spacing.lg,
  };
}

export const LayoutContext = createContext(createLayout(0));

export function useLayout(): Layout {
  return use(LayoutContext);
}
