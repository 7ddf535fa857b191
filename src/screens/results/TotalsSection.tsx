import type { ReactElement } from 'react';

import type { LoadResult } from '../../calculation/calculateLoads';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import { getDisplayTotals } from '../../reports/displayTotals';
import { figureColumns } from '../../reports/figureColumns';
import { useUnitSystem } from '../../store/AppContext';
import { formatNumber, formatQuantity } from '../../units/formatQuantity';

export function TotalsSection({ loads }: { loads: LoadResult }): ReactElement {
  const unitSystem = useUnitSystem();
  const totals = getDisplayTotals(loads.totals, unitSystem);
  const formatLoad = (load: number): string => `${formatNumber(load, 0)} ${totals.unit}`;
  const capacity = formatQuantity(loads.totals.coolingTotalBtuh, 'capacity', unitSystem);
  return (
    <Section title="Totals">
      <RowGroup>
        <ValueRow
          label={figureColumns.heating.label}
          value={totals.heating === 0 ? 'No heating load' : formatLoad(totals.heating)}
        />
        <ValueRow label={figureColumns.sensible.label} value={formatLoad(totals.sensible)} />
        <ValueRow label={figureColumns.latent.label} value={formatLoad(totals.latent)} />
        <ValueRow
          label={figureColumns.cooling.label}
          value={`${formatLoad(totals.cooling)} · ${capacity}`}
        />
      </RowGroup>
    </Section>
  );
}
