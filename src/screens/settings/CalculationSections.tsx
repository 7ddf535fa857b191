import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { createChoices } from '../../components/choices';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { NumberField } from '../../components/fields/NumberField';
import { Grid } from '../../components/Grid';
import { Section } from '../../components/Section';
import { quantityRules } from '../../domain/quantityRules';
import { useAppStores, useSettings } from '../../store/AppContext';
import { unitSystems } from '../../units/quantityKinds';

const unitChoices = createChoices(unitSystems, {
  IP: { label: 'IP', help: 'Feet, °F, Btuh and CFM. Switching changes no saved value.' },
  SI: { label: 'SI', help: 'Meters, °C, watts and L/s. Switching changes no saved value.' },
});

/** The settings that affect figures. Each saves itself. */
export function CalculationSections(): ReactElement {
  const settings = useSettings();
  const { updateSettings } = useAppStores().preferencesStore.getState();
  return (
    <>
      <Section title="All projects">
        <Card>
          <ChoiceField
            label="Units"
            choices={unitChoices}
            value={settings.units}
            onChange={(units) => updateSettings({ units })}
          />
          <NumberField
            label="Supply-air difference"
            help="How much colder the supply air is than the room, in cooling. A smaller difference needs more airflow."
            rule={quantityRules.supplyDelta}
            value={settings.supplyDeltaF}
            onChange={(supplyDeltaF: number) => updateSettings({ supplyDeltaF })}
          />
        </Card>
      </Section>
      <Section title="New projects">
        <Card>
          <Grid>
            <NumberField
              label="Indoor heating"
              rule={quantityRules.temperature}
              value={settings.defaultHeatF}
              onChange={(defaultHeatF: number) => updateSettings({ defaultHeatF })}
            />
            <NumberField
              label="Indoor cooling"
              rule={quantityRules.temperature}
              value={settings.defaultCoolF}
              onChange={(defaultCoolF: number) => updateSettings({ defaultCoolF })}
            />
          </Grid>
          <AppText variant="secondary">
            New projects start with these temperatures. Existing projects keep their own.
          </AppText>
        </Card>
      </Section>
    </>
  );
}
