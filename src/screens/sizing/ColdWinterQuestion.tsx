import type { ReactElement } from 'react';

import { isDryCoolingLoad } from '../../calculation/sizing/capacityRanges';
import type { SizingLoads } from '../../calculation/sizing/sizingLoads';
import { Card } from '../../components/Card';
import { SwitchField } from '../../components/fields/SwitchField';
import { updateSizingPlan } from '../../domain/sizingEdits';
import { useProject, useProjectActions } from '../../store/OpenProjectContext';

/** Shown only for a dry cooling load, where the answer can raise a heat pump's size limit. */
export function ColdWinterQuestion({ loads }: { loads: SizingLoads }): ReactElement | null {
  const { editProject } = useProjectActions();
  const value = useProject((project) => project.sizing.isColdWinter);
  if (!isDryCoolingLoad(loads)) return null;
  return (
    <Card variant="inset">
      <SwitchField
        label="Winters are cold here"
        help="Heating degree days are at least twice the cooling degree days. With dry summers, a heat pump may then be larger."
        value={value}
        onChange={(isColdWinter) =>
          editProject((project) => updateSizingPlan(project, { isColdWinter }))
        }
      />
    </Card>
  );
}
