import type { ReactElement } from 'react';

import type { LoadResult } from '../../calculation/calculateLoads';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Figure } from '../../components/Figure';
import { Grid } from '../../components/Grid';
import type { LoadKind } from '../../domain/loadComponents';
import { useUnitSystem } from '../../store/AppContext';
import { useLiveResult } from '../../store/OpenProjectContext';
import { formatQuantity, formatQuantityParts } from '../../units/formatQuantity';
import type { QuantityKind } from '../../units/quantityKinds';

interface Quantity {
  value: number;
  kind: QuantityKind;
}

export interface ResultFigure extends Quantity {
  label: string;
  /** Selects the color. */
  load: LoadKind;
  detail?: Quantity;
}

interface ResultStripProps {
  /** For screen readers: "Air leakage, Winter: 0.45 ACH". */
  subject: string;
  selectFigures: (loads: LoadResult) => ResultFigure[];
}

/** What a card's inputs come to in the live result. Empty until there is a result. */
export function ResultStrip({ subject, selectFigures }: ResultStripProps): ReactElement | null {
  const result = useLiveResult();
  const unitSystem = useUnitSystem();
  if (result.status !== 'calculated') return null;
  const format = ({ value, kind }: Quantity): string => formatQuantity(value, kind, unitSystem);
  return (
    <Card variant="inset">
      <Grid minItemWidth={84} gap="sm">
        {selectFigures(result.loads).map((figure) => {
          const { label, load, value, kind, detail } = figure;
          const quantities = detail ? [figure, detail] : [figure];
          return (
            <Column
              key={label}
              accessible
              role="group"
              aria-label={`${subject}, ${label}: ${quantities.map(format).join(', ')}`}
            >
              <AppText variant="secondary">{label}</AppText>
              <Figure
                {...formatQuantityParts(value, kind, unitSystem)}
                variant="title"
                color={load === 'heating' ? 'heatingText' : 'coolingText'}
              />
              {detail && <AppText variant="secondary">{format(detail)}</AppText>}
            </Column>
          );
        })}
      </Grid>
    </Card>
  );
}
