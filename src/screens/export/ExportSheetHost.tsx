import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useStackNavigation } from '../../components/useStackNavigation';
import { ExportSheet } from './ExportSheet';

export const ExportSheetContext = createContext<((isOpen: boolean) => void) | undefined>(undefined);

interface ExportSheetHostProps extends PropsWithChildren {
  /** Opens the screen that asks for whatever the project still lacks. */
  onCompleteDraft: () => void;
}

/** Holds the sheet above every `ExportButton`, because a rotation can unmount the button. */
export function ExportSheetHost({ onCompleteDraft, children }: ExportSheetHostProps): ReactElement {
  const navigation = useStackNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function closeSheetAndRun(action: () => void): void {
    setIsOpen(false);
    action();
  }

  return (
    <ExportSheetContext value={setIsOpen}>
      {children}
      {isOpen && (
        <ExportSheet
          onCompleteDraft={() => closeSheetAndRun(onCompleteDraft)}
          onEditCompany={() => closeSheetAndRun(() => navigation.navigate('Company'))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </ExportSheetContext>
  );
}
