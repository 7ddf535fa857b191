import { useMemo } from 'react';

import { createRoomsTable, type RoomsTable } from '../../reports/roomsTable';
import { useUnitSystem } from '../../store/AppContext';
import { useLiveResult } from '../../store/OpenProjectContext';

/** The same rounded figures as Results. Undefined until there is a calculation. */
export function useRoomsTable(): RoomsTable | undefined {
  const result = useLiveResult();
  const unitSystem = useUnitSystem();
  return useMemo(
    () => (result.status === 'calculated' ? createRoomsTable(result.loads, unitSystem) : undefined),
    [result, unitSystem],
  );
}
