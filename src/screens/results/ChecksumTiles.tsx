import type { ReactElement } from 'react';

import type { LoadResult } from '../../calculation/calculateLoads';
import { Column } from '../../components/Column';
import { Grid } from '../../components/Grid';
import { StatTile } from '../../components/StatTile';
import { figureColumns } from '../../reports/figureColumns';
import { useUnitSystem } from '../../store/AppContext';
import { formatQuantityParts, type QuantityParts } from '../../units/formatQuantity';
import type { QuantityKind } from '../../units/quantityKinds';

export function ChecksumTiles({ loads }: { loads: LoadResult }): ReactElement {
  const unitSystem = useUnitSystem();
  const { checksums, totals } = loads;
  const format = (value: number, kind: QuantityKind): QuantityParts =>
    formatQuantityParts(value, kind, unitSystem);
  return (
    <Column gap="md">
      <Grid>
        <StatTile
          label="Heating per area"
          color="heatingText"
          {...format(checksums.heatingBtuhPerFt2, 'heatFlowPerArea')}
        />
        <StatTile
          label="Cooling per area"
          color="coolingText"
          {...format(checksums.coolingBtuhPerFt2, 'heatFlowPerArea')}
        />
      </Grid>
      <Grid>
        <StatTile
          label={figureColumns.heatingAirflow.label}
          color="heatingText"
          {...format(totals.heatingCfm, 'airflow')}
        />
        <StatTile
          label={figureColumns.coolingAirflow.label}
          color="coolingText"
          {...format(totals.coolingCfm, 'airflow')}
        />
      </Grid>
      <Grid>
        <StatTile label="Floor area" {...format(loads.floorAreaFt2, 'area')} />
        {checksums.ft2PerTon !== undefined && (
          <StatTile
            label={unitSystem === 'IP' ? 'Area per ton' : 'Area per kW'}
            {...format(checksums.ft2PerTon, 'areaPerCapacity')}
          />
        )}
      </Grid>
    </Column>
  );
}
