import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useContentWidth } from '../results/useContentWidth';

const SIDE_COLUMN_WIDTH = 320;
const MIN_MAIN_COLUMN_WIDTH = 420;

interface ColumnWidths {
  isSideBySide: boolean;
  /** Both are the page's width when the columns stack. */
  mainWidth: number;
  sideWidth: number;
}

/** Divides the page into a main and a side column where both fit at the current text scale. */
export function useSideColumn(): ColumnWidths {
  const contentWidth = useContentWidth();
  const { fontScale } = useTheme();
  const sideWidth = SIDE_COLUMN_WIDTH * fontScale;
  const mainWidth = contentWidth - sideWidth - spacing.lg;
  return mainWidth >= MIN_MAIN_COLUMN_WIDTH * fontScale
    ? { isSideBySide: true, mainWidth, sideWidth }
    : { isSideBySide: false, mainWidth: contentWidth, sideWidth: contentWidth };
}
