import type { ReactElement } from 'react';

import { createChoices } from '../../components/choices';
import { SelectField } from '../../components/fields/SelectField';
import { Grid } from '../../components/Grid';
import {
  spacesAbove,
  spacesBelow,
  type SpaceAbove,
  type SpaceBelow,
} from '../../domain/roomLayout';
import { spaceAboveLabels, spaceBelowLabels } from '../../domain/roomLayoutLabels';

const aboveChoices = createChoices(spacesAbove, spaceAboveLabels);
const belowChoices = createChoices(spacesBelow, spaceBelowLabels);

interface AboveBelowFieldsProps {
  above: SpaceAbove;
  below: SpaceBelow;
  onChangeAbove: (space: SpaceAbove) => void;
  onChangeBelow: (space: SpaceBelow) => void;
}

export function AboveBelowFields({
  above,
  below,
  onChangeAbove,
  onChangeBelow,
}: AboveBelowFieldsProps): ReactElement {
  return (
    <Grid gap="sm">
      <SelectField label="Above" choices={aboveChoices} value={above} onChange={onChangeAbove} />
      <SelectField label="Below" choices={belowChoices} value={below} onChange={onChangeBelow} />
    </Grid>
  );
}
