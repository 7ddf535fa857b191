import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Grid } from '../../components/Grid';
import { StatTile } from '../../components/StatTile';
import { getNetAreaFt2, type Surface } from '../../domain/room';
import { useUnitSystem } from '../../store/AppContext';
import { formatQuantityParts } from '../../units/formatQuantity';

/** The read-only size of a surface that the room's layout generates. */
export function GeneratedSizeTiles({ surface }: { surface: Surface }): ReactElement {
  const unitSystem = useUnitSystem();
  const { grossAreaFt2, exposedPerimeterFt } = surface;
  return (
    <>
      <Grid>
        <StatTile
          isInset
          label="Gross area"
          {...formatQuantityParts(grossAreaFt2, 'area', unitSystem)}
        />
        {exposedPerimeterFt === undefined ? (
          <StatTile
            isInset
            label="Net area"
            {...formatQuantityParts(getNetAreaFt2(surface), 'area', unitSystem)}
          />
        ) : (
          <StatTile
            isInset
            label="Exposed slab edge"
            {...formatQuantityParts(exposedPerimeterFt, 'length', unitSystem)}
          />
        )}
      </Grid>
      <AppText variant="secondary">
        The size follows the room diagram. For another shape, add a surface by hand.
      </AppText>
    </>
  );
}
