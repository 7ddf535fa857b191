import { BORDER_WIDTH, SIDEBAR_WIDTH, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';

/** The horizontal space that a card's border and padding take. */
export const CARD_INSET = 2 * (spacing.lg + BORDER_WIDTH);

const MIN_WIDE_WIDTH = 600;

/** The width between the gutters of a workspace page, known before its first layout. */
export function useContentWidth(): number {
  const { width, isSplit, gutter } = useLayout();
  return width - 2 * gutter - (isSplit ? SIDEBAR_WIDTH + gutter : 0);
}

/** Whether the page has room for a table of many columns at the current text scale. */
export function useIsWide(): boolean {
  return useContentWidth() / useTheme().fontScale >= MIN_WIDE_WIDTH;
}
