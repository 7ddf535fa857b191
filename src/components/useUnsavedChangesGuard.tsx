import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface UnsavedChangesGuard {
  /** Render this in the screen. */
  dialog: ReactNode;
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before any navigation, Android's back button included, discards a form's input. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    dialog: blockedAction && (
      <ConfirmDialog
        title="Discard changes?"
        message="What you entered here has not been saved."
        dismissLabel="Keep editing"
        actions={[
          {
            label: 'Discard',
            isDestructive: true,
            onPress: () => navigation.dispatch(blockedAction),
          },
        ]}
        onDismiss={() => setBlockedAction(undefined)}
      />
    ),
  };
}
