import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { bindField, bindUpdate, type Editor } from '../../components/fields/editor';
import { SwitchField } from '../../components/fields/SwitchField';
import { Grid } from '../../components/Grid';
import { Section } from '../../components/Section';
import { setTotalCooling } from '../../domain/sizingEdits';
import type { CapacityConditions, EquipmentOption } from '../../domain/sizingPlan';
import { fitSubjectLabels } from '../../reports/sizing/fitText';
import { useUnitSystem } from '../../store/AppContext';
import { useProject } from '../../store/OpenProjectContext';
import { formatQuantity } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { CapacityField } from './CapacityField';

interface CoolingCapacityFieldsProps {
  editor: Editor<Partial<EquipmentOption>>;
  /** Absent while the project has no loads. */
  site: CapacityConditions | undefined;
}

function describeConditions(site: CapacityConditions | undefined, unitSystem: UnitSystem): string {
  if (!site) return 'design conditions';
  const format = (value: number): string => formatQuantity(value, 'temperature', unitSystem);
  return `${format(site.coolDesignF)} outdoors and ${format(site.indoorCoolF)} indoors`;
}

export function CoolingCapacityFields({ editor, site }: CoolingCapacityFieldsProps): ReactElement {
  const conditions = describeConditions(site, useUnitSystem());
  const hasBlowerHeat = useProject((project) => (project.blowerHeatBtuh ?? 0) > 0);
  return (
    <Section title="Cooling capacity">
      <Card>
        <AppText variant="bodySmall" color="secondaryText">
          Use the maker’s performance table at {conditions}, not the nominal size.
        </AppText>
        <Grid>
          <CapacityField
            label={fitSubjectLabels.totalCooling}
            {...bindUpdate(editor, 'totalCoolingBtuh', setTotalCooling)}
          />
          <CapacityField
            label={fitSubjectLabels.sensibleCooling}
            help="Cleared if the total drops below it"
            {...bindField(editor, 'sensibleCoolingBtuh')}
          />
        </Grid>
        {hasBlowerHeat && (
          <SwitchField
            label="Blower heat is already deducted"
            help="True of tables that give net capacity, as most do."
            {...bindField(editor, 'isCapacityNetOfBlower')}
            value={editor.value.isCapacityNetOfBlower ?? true}
          />
        )}
      </Card>
    </Section>
  );
}
