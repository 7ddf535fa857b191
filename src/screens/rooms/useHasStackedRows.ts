import { useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';

/** The window width, at a font scale of 1, that fits a row's text beside its figures. */
const MIN_INLINE_WIDTH = 260;

/** Whether large text needs the full width of a row, with the figures on a line of their own. */
export function useHasStackedRows(): boolean {
  return useLayout().width / useTheme().fontScale < MIN_INLINE_WIDTH;
}
