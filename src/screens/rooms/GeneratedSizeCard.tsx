import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/ValueRow';
import { orientationLabels } from '../../domain/orientation';
import { getNetAreaFt2, type Surface } from '../../domain/room';
import { useUnitSystem } from '../../store/AppContext';
import { formatQuantity } from '../../units/formatQuantity';

/** The read-only geometry of a surface that the room's layout generates. */
export function GeneratedSizeCard({ surface }: { surface: Surface }): ReactElement {
  const unitSystem = useUnitSystem();
  const { orientation, grossAreaFt2, exposedPerimeterFt } = surface;
  return (
    <>
      <RowGroup>
        <ValueRow label="Faces" value={orientationLabels[orientation]} />
        <ValueRow label="Gross area" value={formatQuantity(grossAreaFt2, 'area', unitSystem)} />
        <ValueRow
          label="Net area"
          value={formatQuantity(getNetAreaFt2(surface), 'area', unitSystem)}
        />
        {exposedPerimeterFt !== undefined && (
          <ValueRow
            label="Exposed slab edge"
            value={formatQuantity(exposedPerimeterFt, 'length', unitSystem)}
          />
        )}
      </RowGroup>
      <AppText variant="secondary">
        These follow the room diagram. For another shape, add a surface by hand.
      </AppText>
    </>
  );
}
