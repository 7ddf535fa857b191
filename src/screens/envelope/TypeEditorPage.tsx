import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import type { Room } from '../../domain/room';
import { confirmTypes, removeType } from '../../domain/typeEdits';
import { useShowToast } from '../../store/AppContext';
import { useProjectActions } from '../../store/OpenProjectContext';
import { EditorPage } from '../workspace/EditorPage';
import type { RecordEditor } from '../workspace/useRecordEditor';
import { formatRoomNames } from './typeText';

interface TypeEditorPageProps<Type> extends PropsWithChildren {
  /** "wall type", "window type". */
  noun: string;
  typeId: string;
  record: RecordEditor<Type>;
  /** The rooms that use the type. */
  rooms: readonly Room[];
  /** A line about the type's surfaces. */
  usageNote?: string;
  onDuplicate: () => void;
}

/** What the forms of all types share: confirming, the rooms that use it, duplicating, deleting. */
export function TypeEditorPage<Type extends { name: string; isAssumed?: boolean }>({
  noun,
  typeId,
  record,
  rooms,
  usageNote,
  onDuplicate,
  children,
}: TypeEditorPageProps<Type>): ReactElement {
  const { editProject } = useProjectActions();
  const showToast = useShowToast();
  const [isRefusing, setIsRefusing] = useState(false);

  function deleteType(): void {
    if (rooms.length > 0) return setIsRefusing(true);
    const refusal = editProject((project) => removeType(project, typeId));
    showToast({ message: refusal ?? `Deleted ${record.value.name}` });
  }

  return (
    <EditorPage
      title={`${record.isNew ? 'New' : 'Edit'} ${noun}`}
      editor={record}
      onDelete={deleteType}
    >
      {record.value.isAssumed && (
        <Notice
          tone="warning"
          title="Assumed"
          message="This is typical for such a house. Confirm it, or change it to what you find."
        >
          <Chip
            label="Confirm"
            icon="check"
            onPress={() => editProject((project) => confirmTypes(project, [typeId]))}
          />
        </Notice>
      )}
      {children}
      {!record.isNew && (
        <Section title="Used in">
          <Card>
            <AppText>{rooms.length > 0 ? formatRoomNames(rooms) : 'No rooms yet'}</AppText>
            {usageNote ? <AppText variant="secondary">{usageNote}</AppText> : null}
            <Row>
              <Chip label="Duplicate type" icon="content-copy" onPress={onDuplicate} />
            </Row>
          </Card>
        </Section>
      )}
      {isRefusing && (
        <ConfirmDialog
          title="This type is in use"
          message={`${record.value.name} can’t be deleted until these rooms use another type:`}
          onDismiss={() => setIsRefusing(false)}
        >
          <Card variant="inset">
            <AppText variant="rowTitle">{formatRoomNames(rooms, rooms.length)}</AppText>
          </Card>
        </ConfirmDialog>
      )}
    </EditorPage>
  );
}
