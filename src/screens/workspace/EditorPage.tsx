import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useIsTyping } from '../../components/keypad/useIsTyping';
import { PageFooter } from '../../components/PageFooter';
import { ScrollPage } from '../../components/ScrollPage';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import { useLayout } from '../../theme/useLayout';
import type { RecordEditor } from './useRecordEditor';
import { WorkspacePage } from './WorkspacePage';

interface EditorPageProps<T> extends PropsWithChildren {
  title: string;
  editor: RecordEditor<T>;
  /** Offered for a stored record. The page closes by itself once the record is gone. */
  onDelete?: () => void;
  /** Replaces going back after Save or Done. */
  onSaved?: () => void;
}

/** The page of a form for one record of the open project. */
export function EditorPage<T>({
  title,
  editor,
  onDelete,
  onSaved,
  children,
}: EditorPageProps<T>): ReactElement {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const { isTablet } = useLayout();
  const isTyping = useIsTyping();
  const guard = useUnsavedChangesGuard(editor.hasUnsavedChanges);

  useEffect(() => {
    if (editor.isMissing && isFocused) navigation.goBack();
  }, [editor.isMissing, isFocused, navigation]);

  function save(): void {
    if (!editor.save()) return;
    guard.allowLeaving();
    if (onSaved) onSaved();
    else navigation.goBack();
  }

  return (
    <WorkspacePage title={title} isForm canUndo={!editor.isNew}>
      <ScrollPage isForm fields={editor.fields}>
        {!editor.isMissing && children}
      </ScrollPage>
      {(editor.isNew || isTablet || !isTyping) && (
        <PageFooter error={editor.saveError ?? Object.values(editor.errors ?? {})[0]}>
          {editor.isNew && <Button label="Cancel" onPress={navigation.goBack} />}
          {!editor.isNew && onDelete && (
            <Button
              label="Delete"
              icon="trash-can-outline"
              variant="destructiveOutline"
              onPress={onDelete}
            />
          )}
          <Button
            label={editor.isNew ? 'Save' : 'Done'}
            variant={editor.isNew ? 'primary' : 'navy'}
            onPress={save}
          />
        </PageFooter>
      )}
      {guard.dialog}
    </WorkspacePage>
  );
}
