import type { ReactElement } from 'react';

import { resolveDesignConditions } from '../../calculation/designConditions';
import type { City } from '../../catalog/cities';
import { AppText } from '../../components/AppText';
import { Disclosure } from '../../components/Disclosure';
import { bindField, narrowEditor, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { SwitchField } from '../../components/fields/SwitchField';
import { Grid } from '../../components/Grid';
import type { Project } from '../../domain/project';
import { localConditionLabels } from '../../reports/designConditionRows';
import { hasLocalConditions } from '../../templates/changeCity';
import { localConditionInputs } from './localConditionInputs';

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
        {localConditionInputs.map(({ key, rule, help }) => (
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
