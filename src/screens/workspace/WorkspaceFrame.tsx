import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useProject } from '../../store/OpenProjectContext';
import { useLayout } from '../../theme/useLayout';
import { ExportButton } from '../export/ExportButton';
import { ExportSheetHost } from '../export/ExportSheetHost';
import { ProjectMenuButton } from '../projects/ProjectMenuButton';
import { Sidebar } from './Sidebar';
import { TotalsPanel } from './TotalsPanel';
import { UndoButtons } from './UndoButtons';
import { useSiteSummary } from './useSiteSummary';
import { findRouteSection, type WorkspaceRoute } from './workspaceRoute';

interface WorkspaceFrameProps extends PropsWithChildren {
  /** The state and dispatcher of the workspace's own stack. */
  state: NavigationState;
  dispatch: (action: NavigationAction) => void;
}

/** Surrounds the workspace's stack with the header, totals and sidebar of the split view. */
export function WorkspaceFrame({ state, dispatch, children }: WorkspaceFrameProps): ReactElement {
  const rootNavigation = useStackNavigation();
  const { isSplit } = useLayout();
  const projectName = useProject((project) => project.name);
  const siteSummary = useSiteSummary();
  const { routes } = state;

  function openRoute(...openedRoutes: WorkspaceRoute[]): void {
    const stack = [...routes.slice(0, 1), ...openedRoutes];
    dispatch(CommonActions.reset({ index: stack.length - 1, routes: stack.map(toResetRoute) }));
  }

  /** A section opened from the sidebar leaves the project; a screen opened from a page closes. */
  function goBack(): void {
    const isOnSidebarSection = routes.length <= 2 && routes.every(findRouteSection);
    if (isOnSidebarSection) rootNavigation.goBack();
    else dispatch(StackActions.pop());
  }

  const openSetup = (): void => dispatch(CommonActions.navigate('Setup', undefined, { pop: true }));
  const openDraft = (): void => dispatch(CommonActions.navigate('Draft', undefined, { pop: true }));

  return (
    <ExportSheetHost onCompleteDraft={openDraft}>
      <Column fills>
        {isSplit && (
          <>
            <ScreenHeader title={projectName} subtitle={siteSummary} onBack={goBack}>
              <UndoButtons />
              <ProjectMenuButton onOpenSetup={openSetup} />
              <Button label="Setup" icon="tune" onPress={openSetup} />
              <ExportButton />
            </ScreenHeader>
            <TotalsPanel onPressDraft={openDraft} />
          </>
        )}
        <View style={styles.body}>
          {isSplit && <Sidebar routes={routes} openRoute={openRoute} />}
          <Column fills>{children}</Column>
        </View>
      </Column>
    </ExportSheetHost>
  );
}

interface ResetRoute {
  key?: string;
  name: string;
  params?: object;
}

function toResetRoute({ key, name, params }: ResetRoute): ResetRoute {
  return { key, name, params };
}

const styles = StyleSheet.create({ body: { flex: 1, flexDirection: 'row' } });
