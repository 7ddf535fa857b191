import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { TypeChoiceList, type TypeChoice } from './TypeChoiceList';

export interface NewTypeAction {
  label: string;
  /** Opens the form of a new type that will have the id `typeId`. */
  openEditor: (typeId: string) => void;
}

interface TypeSheetProps {
  choices: readonly TypeChoice[];
  value: string | undefined;
  newTypeActions: readonly NewTypeAction[];
  onSelect: (typeId: string) => void;
  onCreate: (action: NewTypeAction) => void;
  onDismiss: () => void;
}

export function TypeSheet({
  choices,
  value,
  newTypeActions,
  onSelect,
  onCreate,
  onDismiss,
}: TypeSheetProps): ReactElement {
  return (
    <Sheet title="Choose a type" onDismiss={onDismiss}>
      {choices.length === 0 ? (
        <AppText color="secondaryText">This project has no such type yet. Create one.</AppText>
      ) : (
        <TypeChoiceList {...{ choices, value, onSelect }} />
      )}
      <Row wraps>
        {newTypeActions.map((action) => (
          <Chip
            key={action.label}
            label={action.label}
            icon="plus"
            onPress={() => onCreate(action)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
