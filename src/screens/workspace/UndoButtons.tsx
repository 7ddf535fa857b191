import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useOpenProjectStore, useProjectActions } from '../../store/OpenProjectContext';
import { useStoreWhileFocused } from '../../store/useStoreWhileFocused';
import { useLayout } from '../../theme/useLayout';

/** A phone's header has little room, so there each button appears only when it can act. */
export function UndoButtons(): ReactElement {
  const { undo, redo } = useProjectActions();
  const { isTablet } = useLayout();
  const store = useOpenProjectStore();
  const canUndo = useStoreWhileFocused(store, (state) => state.history.past.length > 0);
  const canRedo = useStoreWhileFocused(store, (state) => state.history.future.length > 0);
  return (
    <>
      {(isTablet || canUndo || canRedo) && (
        <IconButton icon="undo" label="Undo" isDisabled={!canUndo} onPress={undo} />
      )}
      {(isTablet || canRedo) && (
        <IconButton icon="redo" label="Redo" isDisabled={!canRedo} onPress={redo} />
      )}
    </>
  );
}
