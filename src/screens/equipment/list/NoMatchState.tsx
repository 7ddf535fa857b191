import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { DUE_SOON_DAY_COUNT } from '../../../domain/serviceStatus';
import { useAddEquipment } from '../equipmentNavigation';
import type { ListFilter } from './listFilter';

interface NoMatchStateProps {
  filter: ListFilter;
  /** The last code that "Scan to find" put into the search. */
  scannedCode: string | undefined;
  onClear: () => void;
}

export function NoMatchState({ filter, scannedCode, onClear }: NoMatchStateProps): ReactElement {
  const addEquipment = useAddEquipment();
  const clearButton = <Button label="Show all equipment" onPress={onClear} />;
  if (filter.search === scannedCode) {
    return (
      <EmptyState
        drawing="search"
        title="Not recorded yet"
        message={`No unit has the serial number or model ${scannedCode}.`}
      >
        <Button
          label="Add with this serial"
          variant="navy"
          onPress={() => {
            onClear();
            addEquipment({ serial: scannedCode });
          }}
        />
        {clearButton}
      </EmptyState>
    );
  }
  if (filter.isDueOnly && filter.search === '') {
    return (
      <EmptyState
        drawing="equipment"
        title="No service due"
        message={`Nothing is overdue or due within ${DUE_SOON_DAY_COUNT} days.`}
      >
        {clearButton}
      </EmptyState>
    );
  }
  if (filter.scope && filter.search === '') {
    return (
      <EmptyState
        drawing="equipment"
        title="No equipment here"
        message={`No unit is recorded for “${filter.scope.label}”.`}
      >
        {clearButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      drawing="search"
      title="No matching equipment"
      message="Check the spelling, or try part of the model or serial number."
    >
      {clearButton}
    </EmptyState>
  );
}
