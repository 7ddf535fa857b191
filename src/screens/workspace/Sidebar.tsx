import { Fragment, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../components/Card';
import type { GlazingKind } from '../../domain/glazingType';
import { useProject } from '../../store/OpenProjectContext';
import { SIDEBAR_WIDTH, spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { SidebarRooms } from '../rooms/SidebarRooms';
import { workspaceSections, type SectionRoute } from './sections';
import { SidebarItem } from './SidebarItem';
import {
  findActiveSection,
  isInsideRooms,
  type OpenRoute,
  type StackRoute,
} from './workspaceRoute';

interface SidebarProps {
  routes: readonly StackRoute[];
  openRoute: OpenRoute;
}

function useGlazingTypeCount(kind: GlazingKind): number {
  return useProject((project) => project.glazingTypes.filter((type) => type.kind === kind).length);
}

export function Sidebar({ routes, openRoute }: SidebarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  const counts: Partial<Record<SectionRoute, number>> = {
    EnvelopeTypes: useProject((project) => project.envelopeTypes.length),
    WindowTypes: useGlazingTypeCount('window'),
    SkylightTypes: useGlazingTypeCount('skylight'),
    Rooms: useProject((project) => project.rooms.length),
  };
  const activeSection = findActiveSection(routes);
  const marginBottom = Math.max(insets.bottom, spacing.md);
  return (
    <Card role="navigation" style={[styles.sidebar, { marginLeft: gutter, marginBottom }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {workspaceSections.map(({ route, title, icon }) => (
          <Fragment key={route}>
            <SidebarItem
              {...{ title, icon }}
              count={counts[route]}
              isSelected={route === activeSection}
              onPress={() => openRoute({ name: route })}
            />
            {route === 'Rooms' && isInsideRooms(routes) && (
              <SidebarRooms routes={routes} openRoute={openRoute} />
            )}
          </Fragment>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: SIDEBAR_WIDTH, marginTop: spacing.md, padding: 0 },
  content: { padding: 6 },
});
