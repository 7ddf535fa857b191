import type { ReactElement } from 'react';

import type { LoadResult } from '../../calculation/calculateLoads';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Section } from '../../components/Section';
import {
  compareLoads,
  compareSizes,
  IMPROVEMENT_SIZES_NOTE,
} from '../../reports/sizing/improvementText';
import { useUnitSystem } from '../../store/AppContext';
import { ComparisonRow } from './ComparisonRow';
import { LoadChange } from './LoadChange';
import { SaveImprovedButton } from './SaveImprovedButton';

interface BeforeAfterCardProps {
  surveyedLoads: LoadResult;
  improvedLoads: LoadResult;
  selectedCount: number;
}

/** The effect of the selected improvements together. */
export function BeforeAfterCard({
  surveyedLoads,
  improvedLoads,
  selectedCount,
}: BeforeAfterCardProps): ReactElement {
  const unitSystem = useUnitSystem();
  return (
    <Card>
      <Section title="All together" accessory={<Badge label={`${selectedCount} switched on`} />}>
        {selectedCount === 0 && (
          <AppText variant="bodySmall" color="secondaryText">
            Switch on an improvement to see what it would change. The survey stays as it is.
          </AppText>
        )}
      </Section>
      {compareLoads(surveyedLoads, improvedLoads, unitSystem).map((comparison) => (
        <LoadChange key={comparison.label} comparison={comparison} />
      ))}
      <Divider />
      <Column gap="sm">
        {compareSizes(surveyedLoads, improvedLoads, unitSystem).map((comparison) => (
          <ComparisonRow key={comparison.label} comparison={comparison} />
        ))}
        <AppText variant="secondary">{IMPROVEMENT_SIZES_NOTE}</AppText>
      </Column>
      <SaveImprovedButton isDisabled={selectedCount === 0} />
    </Card>
  );
}
