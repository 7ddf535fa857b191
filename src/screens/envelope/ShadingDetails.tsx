import type { ReactElement } from 'react';

import {
  DEFAULT_SCREEN_TYPE,
  DEFAULT_SHADE_COLOR,
  DEFAULT_WINDOW_HEIGHT_FT,
} from '../../calculation/solar';
import { estimateGlassClass } from '../../catalog/loadTables';
import { createChoices } from '../../components/choices';
import { Disclosure } from '../../components/Disclosure';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { bindField, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { SelectField } from '../../components/fields/SelectField';
import { glassClassLabels, screenTypeLabels, shadeColorLabels } from '../../domain/glazingLabels';
import {
  glassClasses,
  screenTypes,
  shadeColors,
  type GlazingTypeDraft,
} from '../../domain/glazingType';
import { quantityRules } from '../../domain/quantityRules';

function describeAutomaticClass({ uFactor, shgc }: GlazingTypeDraft): string {
  if (uFactor === undefined || shgc === undefined) return 'Automatic';
  return `Automatic: ${glassClassLabels[estimateGlassClass(uFactor, shgc)]}`;
}

export function ShadingDetails({ editor }: { editor: Editor<GlazingTypeDraft> }): ReactElement {
  const type = editor.value;
  const details = [type.intShadeColor, type.screenType, type.glassClass, type.windowHeightFt];
  return (
    <Disclosure subject="shading" isInitiallyOpen={details.some((value) => value !== undefined)}>
      {type.intShade !== 'none' && (
        <ChoiceField
          label="Shade color"
          help="The side that faces the glass. Lighter colors reflect more sun."
          choices={createChoices(shadeColors, shadeColorLabels)}
          {...bindField(editor, 'intShadeColor')}
          value={type.intShadeColor ?? DEFAULT_SHADE_COLOR}
        />
      )}
      {type.extShade === 'screen' && (
        <ChoiceField
          label="Screen type"
          help="A half screen covers one sash. A solar screen is a dense mesh that blocks sun."
          choices={createChoices(screenTypes, screenTypeLabels)}
          {...bindField(editor, 'screenType')}
          value={type.screenType ?? DEFAULT_SCREEN_TYPE}
        />
      )}
      <SelectField
        label="Glass class"
        help="Sets how much internal shading helps. Automatic goes by the U-factor and SHGC."
        choices={[
          { value: undefined, label: describeAutomaticClass(type) },
          ...createChoices(glassClasses, glassClassLabels),
        ]}
        {...bindField(editor, 'glassClass')}
      />
      {type.kind === 'window' && (
        <NumberField
          label="Window height"
          help="Sets how much glass the overhang shades, for openings entered by area."
          isOptional
          defaultValue={DEFAULT_WINDOW_HEIGHT_FT}
          rule={quantityRules.height}
          {...bindField(editor, 'windowHeightFt')}
        />
      )}
    </Disclosure>
  );
}
