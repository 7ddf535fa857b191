import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { Column } from '../../components/Column';
import { FailureState } from '../../components/FailureState';
import { LoadingState } from '../../components/LoadingState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useAppStores, useServices } from '../../store/AppContext';
import { OpenProjectContext } from '../../store/OpenProjectContext';
import { createOpenProjectStore, type OpenProjectStore } from '../../store/openProjectStore';
import { ProjectSnapshotProvider } from '../../store/ProjectSnapshotProvider';

/** Loads a project and provides it to the workspace, or shows why it cannot. */
export function OpenProjectProvider({
  projectId,
  children,
}: PropsWithChildren<{ projectId: string }>): ReactElement {
  const navigation = useStackNavigation();
  const appStores = useAppStores();
  const { errorReporter } = useServices();
  const [store, setStore] = useState<OpenProjectStore>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    appStores.projectSaver.load(projectId).then(
      (project) => {
        if (project) setStore(createOpenProjectStore(project, appStores, errorReporter));
        else setHasFailed(true);
      },
      (error: unknown) => {
        errorReporter.captureException(error);
        setHasFailed(true);
      },
    );
  }, [appStores, errorReporter, projectId, hasFailed]);

  useEffect(
    () => () => {
      store?.getState().actions.cancelCalculation();
      void appStores.saveQueue.getState().flush();
    },
    [store, appStores],
  );

  if (hasFailed) {
    return (
      <Column fills>
        <ScreenHeader title="Project" onBack={navigation.goBack} />
        <FailureState
          title="This project could not be opened"
          message="Nothing was changed or deleted, and your other projects are not affected."
          onRetry={() => setHasFailed(false)}
        />
      </Column>
    );
  }
  if (!store) return <LoadingState label="Opening project" />;
  return (
    <OpenProjectContext value={store}>
      <ProjectSnapshotProvider>
        {/* A host inside the provider lets sheets and dialogs read the open project. */}
        <Portal.Host>{children}</Portal.Host>
      </ProjectSnapshotProvider>
    </OpenProjectContext>
  );
}
