import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { useUnitSystem } from '../../store/AppContext';
import { getUnitLabel } from '../../units/conversions';

/** Names the two figures of each `LoadPair` in a list. */
export function LoadLegend(): ReactElement {
  const unit = getUnitLabel('heatFlow', useUnitSystem());
  return (
    <AppText variant="caption" color="secondaryText">
      <AppText variant="caption" color="heatingText">
        Heating
      </AppText>
      {' / '}
      <AppText variant="caption" color="coolingText">
        cooling
      </AppText>
      {`, ${unit}`}
    </AppText>
  );
}
