import type { ReactElement } from 'react';

import { Sheet } from '../../components/Sheet';
import { ConstructionBrowser, type ConstructionBrowserProps } from './ConstructionBrowser';

interface ConstructionSheetProps extends ConstructionBrowserProps {
  onDismiss: () => void;
}

/** The library of one category. A choice dismisses the sheet, then reports to its callback. */
export function ConstructionSheet({
  category,
  selectedNumber,
  onPick,
  onChooseCustom,
  onDismiss,
}: ConstructionSheetProps): ReactElement {
  function chooseCustom(): void {
    onDismiss();
    onChooseCustom?.();
  }
  return (
    <Sheet title={`Pick a ${category}`} fillsHeight onDismiss={onDismiss}>
      <ConstructionBrowser
        {...{ category, selectedNumber }}
        onChooseCustom={onChooseCustom && chooseCustom}
        onPick={(construction) => {
          onDismiss();
          onPick(construction);
        }}
      />
    </Sheet>
  );
}
