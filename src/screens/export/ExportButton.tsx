import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useProjectActions } from '../../store/OpenProjectContext';
import { ExportSheet } from './ExportSheet';

interface ExportButtonProps {
  /** Opens the screen that asks for whatever the project still lacks. */
  onCompleteDraft: () => void;
  /** Shows the icon alone, for a phone's header. */
  isCompact?: boolean;
}

export function ExportButton({
  onCompleteDraft,
  isCompact = false,
}: ExportButtonProps): ReactElement {
  const navigation = useStackNavigation();
  const { calculateNow } = useProjectActions();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    calculateNow();
    setIsOpen(true);
  }

  function closeSheetAndRun(action: () => void): void {
    setIsOpen(false);
    action();
  }

  return (
    <>
      {isCompact ? (
        <IconButton icon="export-variant" label="Export" color="action" onPress={openSheet} />
      ) : (
        <Button icon="export-variant" label="Export" variant="primary" onPress={openSheet} />
      )}
      {isOpen && (
        <ExportSheet
          onCompleteDraft={() => closeSheetAndRun(onCompleteDraft)}
          onEditCompany={() => closeSheetAndRun(() => navigation.navigate('Company'))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
