import { SIDEBAR_WIDTH } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';

const MIN_COLUMN_WIDTH = 370;

/** Whether the diagram and the surface list fit side by side at the current text size. */
export function useHasTwoColumns(): boolean {
  const { width, isSplit } = useLayout();
  const { fontScale } = useTheme();
  return width - (isSplit ? SIDEBAR_WIDTH : 0) >= 2 * MIN_COLUMN_WIDTH * Math.max(1, fontScale);
}
