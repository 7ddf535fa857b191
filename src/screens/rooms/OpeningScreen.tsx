import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { bindField, bindUpdate } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { StepperField } from '../../components/fields/StepperField';
import { Grid } from '../../components/Grid';
import { listOpeningTypes, setOpeningArea } from '../../domain/openingEdits';
import { quantityRules } from '../../domain/quantityRules';
import { findRecord, removeRecord } from '../../domain/records';
import { openingSchema, type Opening } from '../../domain/room';
import { findSurface, removeOpening, saveOpening } from '../../domain/roomEdits';
import type { TypingId } from '../../store/editHistory';
import { useProject, useProjectActions } from '../../store/OpenProjectContext';
import { findDefaultOpeningTypeId } from '../../templates/openingPresets';
import { EditorPage } from '../workspace/EditorPage';
import { useRecordEditor } from '../workspace/useRecordEditor';
import { LightWellFields } from './LightWellFields';
import { NetAreaRow } from './NetAreaRow';
import { OpeningSizeField } from './OpeningSizeField';
import { OpeningTypeField } from './OpeningTypeField';
import { getSurfaceName, openingKindLabels } from './surfaceText';

export function OpeningScreen({
  route,
}: StaticScreenProps<{
  roomId: string;
  surfaceId: string;
  openingId: string;
  isNew?: boolean;
}>): ReactElement {
  const { roomId, surfaceId, openingId, isNew = false } = route.params;
  const path = { roomId, surfaceId };
  const { editProject } = useProjectActions();
  const project = useProject((current) => current);
  const [isDeleting, setIsDeleting] = useState(false);
  const [stepRefusal, setStepRefusal] = useState<{ opening: Partial<Opening>; message?: string }>();
  const editor = useRecordEditor<Opening>({
    schema: openingSchema,
    isNew,
    createDraft: () => ({
      id: openingId,
      count: 1,
      typeId: findDefaultOpeningTypeId(project, path),
    }),
    select: (current) => findRecord(findSurface(current, path)?.openings ?? [], openingId),
    apply: (current, opening) => saveOpening(current, path, opening),
  });
  const surface = findSurface(project, path);
  const types = listOpeningTypes(project);
  const { typeId, areaFt2 = 0, count = 1 } = editor.value;
  const kind = findRecord(types, typeId)?.kind;
  const countField = bindField(editor, 'count');

  /** A typed count shows its own refusal. That of the + button is shown through `stepRefusal`. */
  function changeCount(nextCount: number, typingId?: TypingId): string | undefined {
    const message = countField.onChange(nextCount, typingId);
    setStepRefusal(typingId ? undefined : { opening: editor.value, message });
    return message;
  }

  return (
    <EditorPage
      title={isNew || !kind ? 'New opening' : openingKindLabels[kind]}
      editor={{
        ...editor,
        saveError: stepRefusal?.opening === editor.value ? stepRefusal.message : editor.saveError,
      }}
      onDelete={() => setIsDeleting(true)}
    >
      <Card>
        <OpeningTypeField {...{ editor, types }} />
        <Grid>
          <OpeningSizeField editor={editor} autoFocus={isNew && typeId !== undefined} />
          <NumberField
            label="Area of one"
            help="Or type the area alone."
            rule={quantityRules.area}
            {...bindUpdate(editor, 'areaFt2', setOpeningArea)}
          />
          <StepperField
            label="Count"
            rule={quantityRules.openingCount}
            {...countField}
            onChange={changeCount}
          />
        </Grid>
        {surface && (
          <NetAreaRow
            label={`${getSurfaceName(surface, findRecord(project.envelopeTypes, surface.envelopeTypeId))}, net area`}
            grossAreaFt2={surface.grossAreaFt2}
            openings={[...removeRecord(surface.openings, openingId), { areaFt2, count }]}
          />
        )}
      </Card>
      {kind === 'skylight' && <LightWellFields editor={editor} />}
      {isDeleting && (
        <ConfirmDialog
          title="Delete this opening?"
          actions={[
            {
              label: 'Delete',
              isDestructive: true,
              onPress: () => editProject((current) => removeOpening(current, path, openingId)),
            },
          ]}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </EditorPage>
  );
}
