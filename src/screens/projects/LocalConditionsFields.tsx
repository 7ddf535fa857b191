import type { ReactElement } from 'react';

import { resolveDesignConditions } from '../../calculation/designConditions';
import type { City } from '../../catalog/cities';
import { AppText } from '../../components/AppText';
import { Disclosure } from '../../components/Disclosure';
import { bindField, narrowEditor, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { SwitchField } from '../../components/fields/SwitchField';
import { Grid } from '../../components/Grid';
import type { LocalConditions, Project } from '../../domain/project';
import { quantityRules, type QuantityRule } from '../../domain/quantityRules';
import { localConditionLabels } from '../../reports/designConditionRows';
import { hasLocalConditions } from '../../templates/changeCity';

const fields: { key: keyof LocalConditions; rule: QuantityRule; help: string }[] = [
  { key: 'heatDesignF', rule: quantityRules.temperature, help: 'The 99% outdoor dry bulb.' },
  { key: 'coolDesignF', rule: quantityRules.temperature, help: 'The 1% outdoor dry bulb.' },
  { key: 'dailyRangeF', rule: quantityRules.dailyRange, help: 'Day high minus night low.' },
  { key: 'grainsDiff', rule: quantityRules.grains, help: 'Outdoors minus indoors.' },
  { key: 'lat', rule: quantityRules.latitude, help: 'Negative south of the equator.' },
  { key: 'elevationFt', rule: quantityRules.elevation, help: 'Of the house, above sea level.' },
];

interface LocalConditionsFieldsProps {
  editor: Editor<Project>;
  city: City;
}

/** Values that replace those of `city`, which each empty field shows as its placeholder. */
export function LocalConditionsFields({ editor, city }: LocalConditionsFieldsProps): ReactElement {
  const conditionsEditor = narrowEditor(
    editor,
    (project) => project.localConditions,
    (project, localConditions) => ({ ...project, localConditions }),
  );
  return (
    <Disclosure
      subject="local design conditions"
      isInitiallyOpen={hasLocalConditions(conditionsEditor.value)}
    >
      <AppText variant="secondary">
        Enter a value only where your code office requires its own. An empty field uses the city’s.
      </AppText>
      <Grid minItemWidth={190}>
        {fields.map(({ key, rule, help }) => (
          <NumberField
            key={key}
            {...{ rule, help }}
            label={localConditionLabels[key]}
            isOptional
            defaultValue={city[key]}
            {...bindField(conditionsEditor, key)}
          />
        ))}
      </Grid>
      <SwitchField
        label="Correct for altitude"
        help="Thin air carries less heat. Recommended for a house at high elevation."
        {...bindField(editor, 'includeAltitude')}
        value={resolveDesignConditions(editor.value, city).isAltitudeApplied}
      />
    </Disclosure>
  );
}
