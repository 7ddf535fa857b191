import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { convertToCustomEnvelopeType, setEnvelopeCategory } from '../../catalog/customTypes';
import { applyEnvelopeConstruction } from '../../catalog/typeFactories';
import { Card } from '../../components/Card';
import { createChoices } from '../../components/choices';
import { Disclosure } from '../../components/Disclosure';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { bindField, bindUpdate } from '../../components/fields/editor';
import { TextField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { useStackNavigation } from '../../components/useStackNavigation';
import { envelopeCategoryLabels } from '../../domain/envelopeLabels';
import {
  envelopeCategories,
  envelopeTypeSchema,
  usesRoofFinish,
  type EnvelopeCategory,
  type EnvelopeTypeDraft,
} from '../../domain/envelopeType';
import { findRecord } from '../../domain/records';
import { copyType } from '../../domain/typeEdits';
import { useServices } from '../../store/AppContext';
import { useProject } from '../../store/OpenProjectContext';
import { storeEnvelopeType } from '../../templates/storeEnvelopeType';
import { useRecordEditor } from '../workspace/useRecordEditor';
import { ConstructionField } from './ConstructionField';
import { CoolingGroupField } from './CoolingGroupField';
import { CustomEnvelopeFields } from './CustomEnvelopeFields';
import { RoofFinishSection } from './RoofFinishSection';
import { describeMissingDetail, describeSurfaceDetails } from './surfaceNotes';
import { TypeEditorPage } from './TypeEditorPage';
import type { TypeRouteParameters } from './typeRouteParameters';
import { useRoomsUsingType } from './useRoomsUsingType';
import { useTypeForm } from './useTypeForm';

export function EnvelopeTypeScreen({
  route,
}: StaticScreenProps<TypeRouteParameters & { category?: EnvelopeCategory }>): ReactElement {
  const { typeId, isNew = false, category = 'wall', sourceTypeId } = route.params;
  const navigation = useStackNavigation();
  const { createId } = useServices();
  const rooms = useRoomsUsingType(typeId);
  const source = useProject((project) => findRecord(project.envelopeTypes, sourceTypeId));
  const blankType: EnvelopeTypeDraft = { id: typeId, category };
  const recordEditor = useRecordEditor({
    schema: envelopeTypeSchema,
    isNew,
    createDraft: () => (source ? copyType(source, typeId) : blankType),
    select: (project) => findRecord(project.envelopeTypes, typeId),
    apply: storeEnvelopeType,
  });
  const { record, editor, isCustom, chooseCustom } = useTypeForm(
    recordEditor,
    blankType,
    convertToCustomEnvelopeType,
  );
  const type = editor.value;
  const missingDetail = describeMissingDetail(type, rooms);

  return (
    <TypeEditorPage
      {...{ typeId, record, rooms }}
      noun={`${type.category} type`}
      usageNote={describeSurfaceDetails(type, rooms)}
      onDuplicate={() =>
        navigation.replace('EnvelopeType', {
          typeId: createId(),
          isNew: true,
          sourceTypeId: typeId,
        })
      }
    >
      <Card>
        {rooms.length === 0 && (
          <ChoiceField
            label="Category"
            help="A ceiling has an attic above it. A roof has none."
            choices={createChoices(envelopeCategories, envelopeCategoryLabels)}
            {...bindUpdate(editor, 'category', setEnvelopeCategory)}
          />
        )}
        <ConstructionField
          {...{ type, isCustom }}
          category={type.category}
          error={editor.errors?.constructionNo}
          onChooseCustom={chooseCustom}
          onPick={(construction) =>
            editor.edit((current) => applyEnvelopeConstruction(current, construction))
          }
        >
          <CustomEnvelopeFields editor={editor} />
        </ConstructionField>
        {missingDetail ? <Notice tone="warning" message={missingDetail} /> : null}
        <TextField
          label="Name"
          placeholder="Follows the construction"
          {...bindField(editor, 'name')}
        />
        <Disclosure subject="cooling group" isInitiallyOpen={type.isCltdGroupOverridden}>
          <CoolingGroupField editor={editor} />
        </Disclosure>
      </Card>
      {usesRoofFinish(type.family) && <RoofFinishSection editor={editor} />}
    </TypeEditorPage>
  );
}
