import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { createChoices } from '../../components/choices';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { bindField, bindUpdate, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { Grid } from '../../components/Grid';
import { Section } from '../../components/Section';
import { externalShadeLabels, internalShadeLabels } from '../../domain/glazingLabels';
import {
  externalShades,
  internalShades,
  type ExternalShade,
  type GlazingTypeDraft,
  type InternalShade,
} from '../../domain/glazingType';
import { quantityRules } from '../../domain/quantityRules';
import { setExternalShade, setInternalShade } from '../../domain/typeEdits';
import { ShadingDetails } from './ShadingDetails';

const internalShadeHelp: Record<InternalShade, string> = {
  none: 'Bare glass.',
  blinds: 'Taken as lowered, with the slats half open.',
  drapes: 'Taken as half drawn.',
  shades: 'Roller shades, taken as half drawn.',
};

const externalShadeHelp: Record<ExternalShade, string> = {
  none: 'Nothing outside blocks the sun.',
  screen: 'Choose which kind under More detail.',
  trees: 'Trees that keep direct sun off the glass through the summer.',
};

export function ShadingSection({ editor }: { editor: Editor<GlazingTypeDraft> }): ReactElement {
  const { kind, intShade, extShade } = editor.value;
  return (
    <Section title="Shading">
      <Card>
        <Grid minItemWidth={270} gap="lg">
          <ChoiceField
            label="Internal shading"
            help={internalShadeHelp[intShade]}
            choices={createChoices(internalShades, internalShadeLabels)}
            {...bindUpdate(editor, 'intShade', setInternalShade)}
          />
          <ChoiceField
            label="External shading"
            help={externalShadeHelp[extShade]}
            choices={createChoices(externalShades, externalShadeLabels)}
            {...bindUpdate(editor, 'extShade', setExternalShade)}
          />
        </Grid>
        {kind === 'window' && (
          <Grid gap="lg">
            <NumberField
              label="Overhang depth"
              help="From the wall out to the edge of the eave."
              placeholder="None"
              isOptional
              rule={quantityRules.distance}
              {...bindField(editor, 'overhangDepthFt')}
            />
            <NumberField
              label="Height above window"
              help="From the top of the glass up to the eave."
              isOptional
              defaultValue={0}
              rule={quantityRules.distance}
              {...bindField(editor, 'overhangHeightFt')}
            />
          </Grid>
        )}
        <ShadingDetails editor={editor} />
      </Card>
    </Section>
  );
}
