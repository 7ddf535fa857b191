import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { useDraftEditor } from '../../components/fields/useDraftEditor';
import { useIsTyping } from '../../components/keypad/useIsTyping';
import { PageFooter } from '../../components/PageFooter';
import { Row } from '../../components/Row';
import { ScrollPage } from '../../components/ScrollPage';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import type { RoomSide } from '../../domain/roomLayout';
import { WHOLE_HOUSE_ROOM_NAME } from '../../domain/roomNames';
import { useServices } from '../../store/AppContext';
import { useOpenProjectStore, useProject, useProjectActions } from '../../store/OpenProjectContext';
import {
  addRoom,
  areaRoomInputSchema,
  drawnRoomInputSchema,
  getRoomDefaults,
  type RoomDraft,
  type RoomInput,
} from '../../templates/newRoom';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { WorkspacePage } from '../workspace/WorkspacePage';
import { AboveBelowFields } from './AboveBelowFields';
import { ColumnPair } from './ColumnPair';
import { NewRoomFields } from './NewRoomFields';
import { NewRoomPreview } from './NewRoomPreview';
import { useHasTwoColumns } from './useHasTwoColumns';

/** Nothing is stored until Save, or until a tap on a side, which also exposes that side. */
export function NewRoomScreen({ route }: StaticScreenProps<{ name?: string }>): ReactElement {
  const navigation = useStackNavigation();
  const { createId } = useServices();
  const store = useOpenProjectStore();
  const { editProject } = useProjectActions();
  const { isTablet, isSplit } = useLayout();
  const hasTwoColumns = useHasTwoColumns() && isSplit;
  const isTyping = useIsTyping();
  const isBlock = useProject((project) => project.mode === 'block');
  const [isByArea, setIsByArea] = useState(isBlock);
  const [saveError, setSaveError] = useState<string>();
  const editor = useDraftEditor<RoomDraft, RoomInput>(
    isByArea ? areaRoomInputSchema : drawnRoomInputSchema,
    () => ({
      ...getRoomDefaults(store.getState().project),
      name: isBlock ? WHOLE_HOUSE_ROOM_NAME : route.params.name,
    }),
  );
  const [pickedName, setPickedName] = useState(editor.value.name);
  const guard = useUnsavedChangesGuard(editor.isDirty);

  function pickName(name: string): void {
    editor.edit((draft) => ({ ...draft, name }));
    setPickedName(name);
  }

  function save(exposedSide?: RoomSide): void {
    const input = editor.submit();
    if (!input) return;
    const roomId = createId();
    const message = editProject((project) =>
      addRoom(project, roomId, input, exposedSide, createId),
    );
    setSaveError(message);
    if (message !== undefined) return;
    guard.allowLeaving();
    navigation.replace('Room', { roomId, selectedSide: exposedSide });
  }

  // On a phone the diagram fits above the keypad only without the name field and the buttons.
  const isCompact = !isTablet && !isByArea && pickedName !== undefined;
  const sizeFields = (
    <NewRoomFields
      {...{ editor, isByArea, pickedName }}
      hasNameField={!isCompact}
      onPickName={pickName}
    />
  );
  const preview = <NewRoomPreview {...{ editor, isByArea }} onPressSide={save} />;
  const options = (
    <>
      {!isByArea && (
        <AboveBelowFields
          above={editor.value.above}
          below={editor.value.below}
          onChangeAbove={(above) => editor.edit((draft) => ({ ...draft, above }))}
          onChangeBelow={(below) => editor.edit((draft) => ({ ...draft, below }))}
        />
      )}
      <Row>
        <Chip
          label={isByArea ? 'Enter length and width instead' : 'Enter floor area instead'}
          icon="swap-horizontal"
          onPress={() => setIsByArea(!isByArea)}
        />
      </Row>
    </>
  );

  return (
    <WorkspacePage
      title={isCompact ? pickedName : 'New room'}
      hasSplitHeading={!hasTwoColumns}
      isForm
      canUndo={false}
    >
      {hasTwoColumns ? (
        <ColumnPair
          fields={editor.fields}
          left={
            <>
              <AppText variant="title" role="heading">
                New room
              </AppText>
              {sizeFields}
              {options}
            </>
          }
          right={preview}
        />
      ) : (
        <ScrollPage isForm fields={editor.fields} contentStyle={styles.content}>
          {sizeFields}
          {!isByArea && preview}
          {options}
        </ScrollPage>
      )}
      {!(isCompact && isTyping) && (
        <PageFooter error={saveError} hasTopBorder={!hasTwoColumns}>
          <Button label="Cancel" onPress={navigation.goBack} />
          <Button label="Save" variant="primary" onPress={() => save()} />
        </PageFooter>
      )}
      {guard.dialog}
    </WorkspacePage>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
