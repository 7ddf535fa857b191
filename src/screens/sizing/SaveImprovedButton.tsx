import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useStackNavigation } from '../../components/useStackNavigation';
import type { Project } from '../../domain/project';
import { useAppStores, useServices } from '../../store/AppContext';
import { useProjectActions } from '../../store/OpenProjectContext';
import { useTaskRunner } from '../../store/useTaskRunner';
import { createImprovedCopy } from '../../templates/improvements/createImprovedCopy';

/** Stores a copy of the open project with the selected improvements made, and offers to open it. */
export function SaveImprovedButton({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const navigation = useStackNavigation();
  const { storage } = useAppStores();
  const { createId } = useServices();
  const { calculateNow } = useProjectActions();
  const runTask = useTaskRunner();
  const [isSaving, setIsSaving] = useState(false);
  const [savedCopy, setSavedCopy] = useState<Project>();

  async function saveCopy(): Promise<void> {
    // The result in view can lag behind the latest switch.
    const result = calculateNow();
    if (result.status !== 'calculated') {
      throw new Error(`status must be calculated, received ${result.status}`);
    }
    const copy = createImprovedCopy(result, createId(), new Date());
    await storage.projects.save(copy);
    setSavedCopy(copy);
  }

  function handlePress(): void {
    runTask('The new project could not be saved.', () => {
      setIsSaving(true);
      return saveCopy().finally(() => setIsSaving(false));
    });
  }

  return (
    <>
      <Button
        label="Save as a new project"
        icon="content-copy"
        variant="navy"
        isBusy={isSaving}
        isDisabled={isDisabled}
        onPress={handlePress}
      />
      {savedCopy && (
        <ConfirmDialog
          title="Saved as a new project"
          message={`“${savedCopy.name}” has the improvements made. This project is unchanged.`}
          dismissLabel="Stay here"
          actions={[
            {
              label: 'Open it',
              onPress: () => navigation.replace('Workspace', { projectId: savedCopy.id }),
            },
          ]}
          onDismiss={() => setSavedCopy(undefined)}
        />
      )}
    </>
  );
}
