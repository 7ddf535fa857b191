import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useProjectActions } from '../../store/OpenProjectContext';
import { useRequiredContext } from '../../store/useRequiredContext';
import { ExportSheetContext } from './ExportSheetHost';

/** `isCompact` gives the icon alone, for a phone's header. */
export function ExportButton({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { calculateNow } = useProjectActions();
  const setIsSheetOpen = useRequiredContext(ExportSheetContext, 'ExportSheetContext');

  function openSheet(): void {
    calculateNow();
    setIsSheetOpen(true);
  }

  return isCompact ? (
    <IconButton icon="export-variant" label="Export" color="action" onPress={openSheet} />
  ) : (
    <Button icon="export-variant" label="Export" variant="primary" onPress={openSheet} />
  );
}
