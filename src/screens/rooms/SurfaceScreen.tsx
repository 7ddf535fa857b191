import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Grid } from '../../components/Grid';
import { Section } from '../../components/Section';
import type { EnvelopeType } from '../../domain/envelopeType';
import { findRecord } from '../../domain/records';
import type { Surface } from '../../domain/room';
import { findSurface, saveSurface } from '../../domain/roomEdits';
import { useServices } from '../../store/AppContext';
import { useProject, useProjectActions } from '../../store/OpenProjectContext';
import { removeSurface, setGeneratedSurfaceType } from '../../templates/layoutEdits';
import { createNewSurfaceSchema, setSurfaceType } from '../../templates/surfaceEdits';
import { EditorPage } from '../workspace/EditorPage';
import { useRecordEditor } from '../workspace/useRecordEditor';
import { AssumedSurfaceNotice } from './AssumedSurfaceNotice';
import { GeneratedDetailFields } from './GeneratedDetailFields';
import { GeneratedSizeTiles } from './GeneratedSizeTiles';
import { OrientationFields } from './OrientationFields';
import { SurfaceDetailFields } from './SurfaceDetailFields';
import { SurfaceOpenings } from './SurfaceOpenings';
import { SurfaceSizeFields } from './SurfaceSizeFields';
import { describeOpeningLoss, getSurfaceName } from './surfaceText';
import { SurfaceTypeField } from './SurfaceTypeField';

const MIN_COLUMN_WIDTH = 280;

export function SurfaceScreen({
  route,
}: StaticScreenProps<{ roomId: string; surfaceId: string; isNew?: boolean }>): ReactElement {
  const { roomId, surfaceId, isNew = false } = route.params;
  const path = { roomId, surfaceId };
  const { createId } = useServices();
  const { editProject } = useProjectActions();
  const types = useProject((project) => project.envelopeTypes);
  const room = useProject((project) => findRecord(project.rooms, roomId));
  const stored = isNew ? undefined : findRecord(room?.surfaces ?? [], surfaceId);
  const [isDeleting, setIsDeleting] = useState(false);
  const editor = useRecordEditor<Surface>({
    schema: createNewSurfaceSchema(types),
    isNew,
    createDraft: () => ({ id: surfaceId, openings: [] }),
    select: (project) => findSurface(project, path),
    apply: (project, surface) => saveSurface(project, roomId, surface),
  });
  const { envelopeTypeId, layoutPart } = editor.value;
  const type = findRecord(types, envelopeTypeId);
  const generated = layoutPart && stored;
  const takesOpenings = type?.category !== 'floor' || Boolean(stored?.openings.length);

  function changeType(nextType: EnvelopeType): void {
    if (layoutPart) {
      editProject((project) => setGeneratedSurfaceType(project, path, nextType, createId));
      return;
    }
    editor.edit((surface) => {
      const retyped = setSurfaceType(surface, type, nextType);
      return isNew ? retyped : { ...retyped, orientation: retyped.orientation ?? 'N' };
    });
  }

  return (
    <EditorPage
      title={stored ? getSurfaceName(stored, type) : 'New surface'}
      editor={editor}
      onDelete={() => setIsDeleting(true)}
    >
      {stored?.isAssumed && !generated && <AssumedSurfaceNotice path={path} />}
      <Card>
        <SurfaceTypeField
          value={envelopeTypeId}
          layoutPart={layoutPart}
          error={editor.errors?.envelopeTypeId}
          onChange={changeType}
        />
        {generated && <GeneratedSizeTiles surface={generated} />}
      </Card>
      {room && !generated && (
        <Section title="Size and direction">
          <Card>
            <Grid minItemWidth={MIN_COLUMN_WIDTH} gap="xl">
              <Column gap="md">
                <SurfaceSizeFields {...{ editor, room, type }} />
              </Column>
              <Column gap="sm">
                <OrientationFields editor={editor} />
              </Column>
            </Grid>
          </Card>
        </Section>
      )}
      {type && !generated && <SurfaceDetailFields key={type.id} {...{ editor, type }} />}
      {stored && takesOpenings && <SurfaceOpenings path={path} surface={stored} />}
      {room && generated && <GeneratedDetailFields {...{ editor, room }} surface={generated} />}
      {isDeleting && stored && (
        <ConfirmDialog
          title="Delete this surface?"
          message={stored.openings.length > 0 ? describeOpeningLoss(stored.openings) : undefined}
          actions={[
            {
              label: 'Delete',
              isDestructive: true,
              onPress: () => editProject((project) => removeSurface(project, path)),
            },
          ]}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </EditorPage>
  );
}
