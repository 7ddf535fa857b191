import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { convertToCustomGlazingType } from '../../catalog/customTypes';
import { applyGlazingConstruction } from '../../catalog/typeFactories';
import { Card } from '../../components/Card';
import { bindField } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { TextField } from '../../components/fields/TextField';
import { Grid } from '../../components/Grid';
import { useStackNavigation } from '../../components/useStackNavigation';
import {
  glazingTypeSchema,
  type GlazingKind,
  type GlazingTypeDraft,
} from '../../domain/glazingType';
import { quantityRules } from '../../domain/quantityRules';
import { findRecord } from '../../domain/records';
import { copyType, storeGlazingType } from '../../domain/typeEdits';
import { useServices } from '../../store/AppContext';
import { useProject } from '../../store/OpenProjectContext';
import { useRecordEditor } from '../workspace/useRecordEditor';
import { ConstructionField } from './ConstructionField';
import { ShadingSection } from './ShadingSection';
import { TypeEditorPage } from './TypeEditorPage';
import type { TypeRouteParameters } from './typeRouteParameters';
import { useRoomsUsingType } from './useRoomsUsingType';
import { useTypeForm } from './useTypeForm';

export function GlazingTypeScreen({
  route,
}: StaticScreenProps<TypeRouteParameters & { kind?: GlazingKind }>): ReactElement {
  const { typeId, isNew = false, kind = 'window', sourceTypeId } = route.params;
  const navigation = useStackNavigation();
  const { createId } = useServices();
  const rooms = useRoomsUsingType(typeId);
  const source = useProject((project) => findRecord(project.glazingTypes, sourceTypeId));
  const blankType: GlazingTypeDraft = { id: typeId, kind, intShade: 'none', extShade: 'none' };
  const recordEditor = useRecordEditor({
    schema: glazingTypeSchema,
    isNew,
    createDraft: () => (source ? copyType(source, typeId) : blankType),
    select: (project) => findRecord(project.glazingTypes, typeId),
    apply: storeGlazingType,
  });
  const { record, editor, isCustom, chooseCustom } = useTypeForm(
    recordEditor,
    blankType,
    convertToCustomGlazingType,
  );
  const type = editor.value;

  return (
    <TypeEditorPage
      {...{ typeId, record, rooms }}
      noun={`${type.kind} type`}
      usageNote="For the same glass with other shading, duplicate this type."
      onDuplicate={() =>
        navigation.replace('GlazingType', { typeId: createId(), isNew: true, sourceTypeId: typeId })
      }
    >
      <Card>
        <ConstructionField
          {...{ type, isCustom }}
          category={type.kind}
          error={editor.errors?.constructionNo}
          onChooseCustom={chooseCustom}
          onPick={(construction) =>
            editor.edit((current) => applyGlazingConstruction(current, construction))
          }
        >
          <Grid minItemWidth={170} gap="lg">
            <NumberField
              label="U-factor"
              help="From the label, for glass and frame together."
              rule={quantityRules.uFactor}
              {...bindField(editor, 'uFactor')}
            />
            <NumberField
              label="SHGC"
              help="Solar heat gain coefficient, from 0 to 1."
              rule={quantityRules.shgc}
              {...bindField(editor, 'shgc')}
            />
          </Grid>
        </ConstructionField>
        <TextField
          label="Name"
          placeholder="Follows the construction"
          {...bindField(editor, 'name')}
        />
      </Card>
      <ShadingSection editor={editor} />
    </TypeEditorPage>
  );
}
