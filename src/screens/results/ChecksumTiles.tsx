import type { ReactElement } from 'react';

import type { LoadResult } from '../../calculation/calculateLoads';
import { Column } from '../../components/Column';
import { Grid } from '../../components/Grid';
import { StatTile } from '../../components/StatTile';
import { figureColumns } from '../../reports/figureColumns';
import { useUnitSystem } from '../../store/AppContext';
import type { ColorRole } from '../../theme/colors';
import { formatQuantityParts } from '../../units/formatQuantity';
import type { QuantityKind } from '../../units/quantityKinds';
import { useIsWide } from './useContentWidth';

export function ChecksumTiles({ loads }: { loads: LoadResult }): ReactElement {
  const unitSystem = useUnitSystem();
  const isWide = useIsWide();
  const { heatingBtuhPerFt2, coolingBtuhPerFt2, ft2PerTon } = loads.checksums;
  const { heatingCfm, coolingCfm } = loads.totals;

  function renderTile(
    label: string,
    value: number | undefined,
    kind: QuantityKind,
    color?: ColorRole,
  ): ReactElement | null {
    if (value === undefined) return null;
    return <StatTile {...{ label, color }} {...formatQuantityParts(value, kind, unitSystem)} />;
  }

  const areaPerCapacityLabel = unitSystem === 'IP' ? 'Area per ton' : 'Area per kW';
  const areaPerCapacityTile = renderTile(areaPerCapacityLabel, ft2PerTon, 'areaPerCapacity');
  const floorAreaTile = renderTile('Floor area', loads.floorAreaFt2, 'area');
  return (
    <Column gap="md">
      <Grid>
        {renderTile('Heating per area', heatingBtuhPerFt2, 'heatFlowPerArea', 'heatingText')}
        {renderTile('Cooling per area', coolingBtuhPerFt2, 'heatFlowPerArea', 'coolingText')}
        {isWide && areaPerCapacityTile}
      </Grid>
      <Grid>
        {renderTile(figureColumns.heatingAirflow.label, heatingCfm, 'airflow', 'heatingText')}
        {renderTile(figureColumns.coolingAirflow.label, coolingCfm, 'airflow', 'coolingText')}
        {isWide && floorAreaTile}
      </Grid>
      {!isWide && (
        <Grid>
          {areaPerCapacityTile}
          {floorAreaTile}
        </Grid>
      )}
    </Column>
  );
}
