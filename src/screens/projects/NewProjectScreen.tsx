import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { bindField, narrowEditor } from '../../components/fields/editor';
import { SwitchField } from '../../components/fields/SwitchField';
import { useDraftEditor } from '../../components/fields/useDraftEditor';
import { PageFooter } from '../../components/PageFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollPage } from '../../components/ScrollPage';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import { createBlankProject } from '../../domain/project';
import { useAppStores, useServices, useSettings } from '../../store/AppContext';
import { getInitialAnswers } from '../../templates/typicalHouse';
import { createProjectFromDraft, newProjectSchema, type NewProjectDraft } from './newProjectDraft';
import { SetupForm } from './SetupForm';
import { TypicalHouseFields } from './TypicalHouseFields';
import { TYPICAL_HOUSE_HELP, TYPICAL_HOUSE_LABEL } from './typicalHouseText';

const SAVE_FAILURE_MESSAGE =
  'The project could not be saved. What you entered is still here. Check that the device has free space.';

export function NewProjectScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { storage } = useAppStores();
  const { createId, errorReporter } = useServices();
  const settings = useSettings();
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  const editor = useDraftEditor(newProjectSchema, (): NewProjectDraft => {
    const project = createBlankProject(createId(), settings, new Date());
    return { project, isTypical: false, answers: getInitialAnswers(project) };
  });
  const guard = useUnsavedChangesGuard(editor.isDirty);

  const projectEditor = narrowEditor(
    editor,
    (draft) => draft.project,
    (draft, project) => ({ ...draft, project }),
  );
  const answersEditor = narrowEditor(
    editor,
    (draft) => draft.answers,
    (draft, answers) => ({ ...draft, answers }),
  );

  function saveProject(): void {
    const draft = editor.submit();
    if (!draft) return;
    const project = createProjectFromDraft(draft, createId, new Date());
    setSaveStatus('saving');
    storage.projects.save(project).then(
      () => {
        guard.allowLeaving();
        navigation.replace('Workspace', { projectId: project.id });
      },
      (error: unknown) => {
        errorReporter.captureException(error);
        setSaveStatus('failed');
      },
    );
  }

  const hasFailed = saveStatus === 'failed';
  const inputError = Object.values(editor.errors ?? {})[0];
  return (
    <Column fills>
      <ScreenHeader title="New project" onBack={navigation.goBack} />
      <ScrollPage fields={editor.fields}>
        <SetupForm
          isNew
          editor={projectEditor}
          typicalHouse={
            <>
              <Divider />
              <SwitchField
                label={TYPICAL_HOUSE_LABEL}
                help={TYPICAL_HOUSE_HELP}
                {...bindField(editor, 'isTypical')}
              />
              {editor.value.isTypical && (
                <TypicalHouseFields editor={answersEditor} project={projectEditor.value} />
              )}
            </>
          }
        />
      </ScrollPage>
      <PageFooter error={inputError ?? (hasFailed ? SAVE_FAILURE_MESSAGE : undefined)}>
        <Button label="Cancel" onPress={navigation.goBack} />
        <Button
          label={hasFailed ? 'Retry' : 'Save'}
          variant="primary"
          isBusy={saveStatus === 'saving'}
          onPress={saveProject}
        />
      </PageFooter>
      {guard.dialog}
    </Column>
  );
}
