import type { ReactElement } from 'react';

import { Column } from './Column';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  help?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onDismiss: () => void;
}

/** A menu. Pressing an action dismisses the sheet, then runs the action. */
export function ActionSheet({ title, actions, onDismiss }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <Column>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.help}
            icon={action.icon}
            isDestructive={action.isDestructive}
            trailing={null}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
