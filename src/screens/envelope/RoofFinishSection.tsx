import type { ReactElement } from 'react';

import { defaultRoofFinish } from '../../catalog/cltdAssignment';
import { refreshCltdGroup } from '../../catalog/typeFactories';
import { Card } from '../../components/Card';
import { createChoices } from '../../components/choices';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { bindField, narrowEditor, type Editor } from '../../components/fields/editor';
import { SwitchField } from '../../components/fields/SwitchField';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { roofColorLabels, roofMaterialLabels } from '../../domain/envelopeLabels';
import { roofColors, roofMaterials, type EnvelopeTypeDraft } from '../../domain/envelopeType';

export function RoofFinishSection({ editor }: { editor: Editor<EnvelopeTypeDraft> }): ReactElement {
  const finishEditor = narrowEditor(
    editor,
    (type) => type.roofFinish ?? defaultRoofFinish,
    (type, roofFinish) => refreshCltdGroup({ ...type, roofFinish }),
  );
  const hasAttic = editor.value.family !== 'roof';
  return (
    <Section title={hasAttic ? 'Roof and attic' : 'Roof finish'}>
      {editor.value.isCltdGroupOverridden && (
        <Notice
          tone="info"
          message="These have no effect while you set the cooling group yourself."
        />
      )}
      <Card>
        <ChoiceField
          label="Roof covering"
          choices={createChoices(roofMaterials, roofMaterialLabels)}
          {...bindField(finishEditor, 'material')}
        />
        <ChoiceField
          label="Roof color"
          help="A darker roof runs hotter. Choose White for a reflective finish too."
          choices={createChoices(roofColors, roofColorLabels)}
          {...bindField(finishEditor, 'color')}
        />
        {hasAttic && (
          <>
            <SwitchField
              label="Vented attic"
              help="Soffit, ridge or gable vents let outside air through."
              {...bindField(finishEditor, 'isAtticVented')}
            />
            <SwitchField
              label="Radiant barrier"
              help="Foil on the underside of the roof deck or rafters."
              {...bindField(finishEditor, 'hasRadiantBarrier')}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
