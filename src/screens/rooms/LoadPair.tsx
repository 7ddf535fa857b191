import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import type { DisplayLoads } from '../../reports/displayTotals';
import { formatNumber } from '../../units/formatQuantity';

export function describeLoads({ heating, cooling }: DisplayLoads, unit: string): string {
  return `heating ${formatNumber(heating, 0)} ${unit}, cooling ${formatNumber(cooling, 0)} ${unit}`;
}

/** Heating over cooling, at the end of a row whose label states them in words. */
export function LoadPair({ loads }: { loads: DisplayLoads }): ReactElement {
  return (
    <Column>
      <AppText
        variant="label"
        weight="bold"
        color="heatingText"
        align="right"
        maxScale={1.4}
        isTabular
      >
        {formatNumber(loads.heating, 0)}
      </AppText>
      <AppText
        variant="label"
        weight="bold"
        color="coolingText"
        align="right"
        maxScale={1.4}
        isTabular
      >
        {formatNumber(loads.cooling, 0)}
      </AppText>
    </Column>
  );
}
