import type { ReactElement } from 'react';

import { findCity } from '../../catalog/cities';
import { bindField, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { Grid } from '../../components/Grid';
import type { Project } from '../../domain/project';
import { quantityRules } from '../../domain/quantityRules';
import { LocalConditionsFields } from './LocalConditionsFields';

/** The indoor temperatures, and the values that replace those of the city. */
export function DesignConditionFields({ editor }: { editor: Editor<Project> }): ReactElement {
  const city = findCity(editor.value.cityId);
  return (
    <>
      <Grid>
        <NumberField
          label="Indoor heating"
          rule={quantityRules.temperature}
          {...bindField(editor, 'indoorHeatF')}
        />
        <NumberField
          label="Indoor cooling"
          rule={quantityRules.temperature}
          {...bindField(editor, 'indoorCoolF')}
        />
      </Grid>
      {city && <LocalConditionsFields editor={editor} city={city} />}
    </>
  );
}
