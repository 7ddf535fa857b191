import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useOpenProject, useProjectActions } from '../../store/OpenProjectContext';
import { useLayout } from '../../theme/useLayout';

/** A phone's header has little room, so there each button appears only when it can act. */
export function UndoButtons(): ReactElement {
  const { undo, redo } = useProjectActions();
  const { isTablet } = useLayout();
  const canUndo = useOpenProject((state) => state.history.past.length > 0);
  const canRedo = useOpenProject((state) => state.history.future.length > 0);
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
