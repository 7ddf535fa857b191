import type { ReactElement } from 'react';

import { isDryCoolingLoad } from '../../calculation/sizing/capacityRanges';
import type { SizingLoads } from '../../calculation/sizing/sizingLoads';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SwitchField } from '../../components/fields/SwitchField';
import { updateSizingPlan } from '../../domain/sizingEdits';
import { useUnitSystem } from '../../store/AppContext';
import { useProject, useProjectActions } from '../../store/OpenProjectContext';
import { formatQuantity } from '../../units/formatQuantity';

const degreeDayBasesF = { heating: 65, cooling: 50 };

/** Shown only for a dry cooling load, where the answer can raise a heat pump's size limit. */
export function ColdWinterQuestion({ loads }: { loads: SizingLoads }): ReactElement | null {
  const { editProject } = useProjectActions();
  const value = useProject((project) => project.sizing.isColdWinter);
  const unitSystem = useUnitSystem();
  const [heatingBase, coolingBase] = [degreeDayBasesF.heating, degreeDayBasesF.cooling].map(
    (baseF) => formatQuantity(baseF, 'temperature', unitSystem),
  );
  if (!isDryCoolingLoad(loads)) return null;
  return (
    <Card variant="inset">
      <SwitchField
        label="Winters are cold here"
        value={value}
        onChange={(isColdWinter) =>
          editProject((project) => updateSizingPlan(project, { isColdWinter }))
        }
      />
      <AppText variant="secondary">
        {`With dry summers, a heat pump may then be larger. Cold means heating degree days (base ${heatingBase}) at least twice cooling degree days (base ${coolingBase}).`}
      </AppText>
    </Card>
  );
}
