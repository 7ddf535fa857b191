import { useEffect, useRef, useState, type ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { PickerField } from '../../components/fields/PickerField';
import { findRecord } from '../../domain/records';
import { useServices } from '../../store/AppContext';
import type { TypeChoice } from './TypeChoiceList';
import { TypeSheet, type NewTypeAction } from './TypeSheet';

interface TypeFieldProps {
  choices: readonly TypeChoice[];
  value: string | undefined;
  error?: string;
  onChange: (typeId: string) => void;
  newTypeActions: readonly NewTypeAction[];
}

/** Picks one of the project's types. A type created from here is selected once it is saved. */
export function TypeField({
  choices,
  value,
  error,
  onChange,
  newTypeActions,
}: TypeFieldProps): ReactElement {
  const { createId } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const pendingTypeId = useRef<string>(undefined);
  const selected = findRecord(choices, value);

  useEffect(() => {
    const createdType = findRecord(choices, pendingTypeId.current);
    if (!createdType) return;
    pendingTypeId.current = undefined;
    onChange(createdType.id);
  }, [choices, onChange]);

  function createType(action: NewTypeAction): void {
    setIsOpen(false);
    pendingTypeId.current = createId();
    action.openEditor(pendingTypeId.current);
  }

  return (
    <>
      <PickerField
        label="Type"
        placeholder="Choose a type"
        text={selected?.name}
        detail={selected?.detail}
        badge={selected?.isAssumed && <Badge label="Assumed" tone="warning" />}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TypeSheet
          {...{ choices, value, newTypeActions }}
          onSelect={(typeId) => {
            setIsOpen(false);
            onChange(typeId);
          }}
          onCreate={createType}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
