import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { createChoices } from '../../components/choices';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { bindField, bindUpdate } from '../../components/fields/editor';
import { TextField } from '../../components/fields/TextField';
import { findRecord } from '../../domain/records';
import { deleteOption, saveOption, setMainUnit } from '../../domain/sizingEdits';
import { unitKindLabels } from '../../domain/sizingLabels';
import {
  compressorTypes,
  coolingKinds,
  DEFAULT_COMPRESSOR,
  equipmentOptionSchema,
  heatingKinds,
  type EquipmentOption,
} from '../../domain/sizingPlan';
import { formatOptionName } from '../../reports/sizing/optionText';
import { useShowToast, useUnitSystem } from '../../store/AppContext';
import { useLiveResult, useProjectActions } from '../../store/OpenProjectContext';
import { EditorPage } from '../workspace/EditorPage';
import { useRecordEditor } from '../workspace/useRecordEditor';
import { CoolingCapacityFields } from './CoolingCapacityFields';
import { FurnaceCapacityFields } from './FurnaceCapacityFields';
import { HeatPumpCapacityFields } from './HeatPumpCapacityFields';
import { SourceConditionsNotice } from './SourceConditionsNotice';

const mainUnitChoices = createChoices([...coolingKinds, ...heatingKinds], unitKindLabels);
const pairingChoices = [
  { value: undefined, label: 'Nothing' },
  ...createChoices(heatingKinds, unitKindLabels),
];
const compressorChoices = createChoices(compressorTypes, {
  singleSpeed: 'Single',
  twoSpeed: 'Two',
  variableSpeed: 'Variable',
});

export function OptionScreen({
  route,
}: StaticScreenProps<{ optionId: string; isNew?: boolean }>): ReactElement {
  const { optionId, isNew = false } = route.params;
  const unitSystem = useUnitSystem();
  const showToast = useShowToast();
  const { editProject } = useProjectActions();
  const result = useLiveResult();
  const editor = useRecordEditor<EquipmentOption>({
    schema: equipmentOptionSchema,
    isNew,
    createDraft: () => ({ id: optionId, coolingKind: 'heatPump' }),
    select: (project) => findRecord(project.sizing.options, optionId),
    apply: saveOption,
  });
  const option = editor.value;
  const site = result.status === 'calculated' ? result.conditions : undefined;

  function handleDelete(): void {
    editProject((project) => deleteOption(project, optionId));
    showToast({ message: 'Option deleted. Undo brings it back.' });
  }

  return (
    <EditorPage
      title={isNew ? 'New option' : 'Edit option'}
      editor={editor}
      onDelete={handleDelete}
    >
      {site && (
        <SourceConditionsNotice
          option={option}
          site={site}
          onConfirm={() => editor.edit((current) => ({ ...current, sourceConditions: undefined }))}
        />
      )}
      <Card>
        <ChoiceField
          label="Equipment"
          choices={mainUnitChoices}
          {...bindUpdate(editor, 'coolingKind', setMainUnit)}
          value={option.coolingKind ?? option.heatingKind}
        />
        {option.coolingKind && (
          <>
            <ChoiceField
              label="Compressor speed"
              choices={compressorChoices}
              {...bindField(editor, 'compressor')}
              value={option.compressor ?? DEFAULT_COMPRESSOR}
            />
            <ChoiceField
              label="Paired with"
              choices={pairingChoices}
              {...bindField(editor, 'heatingKind')}
            />
          </>
        )}
      </Card>
      {option.coolingKind && <CoolingCapacityFields editor={editor} site={site} />}
      {option.coolingKind === 'heatPump' && <HeatPumpCapacityFields editor={editor} />}
      {option.heatingKind && <FurnaceCapacityFields editor={editor} kind={option.heatingKind} />}
      <Card>
        <TextField
          label="Name"
          help="Optional. The make and model, for example."
          placeholder={formatOptionName({ ...option, name: undefined }, unitSystem)}
          {...bindField(editor, 'name')}
        />
      </Card>
    </EditorPage>
  );
}
