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
import type { OpenRoute } from './workspaceRoute';

interface SidebarProps {
  activeSection: SectionRoute | undefined;
  activeRoomId: string | undefined;
  openRoute: OpenRoute;
}

function useGlazingTypeCount(kind: GlazingKind): number {
  return useProject((project) => project.glazingTypes.filter((type) => type.kind === kind).length);
}

export function Sidebar({ activeSection, activeRoomId, openRoute }: SidebarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  const counts: Partial<Record<SectionRoute, number>> = {
    EnvelopeTypes: useProject((project) => project.envelopeTypes.length),
    WindowTypes: useGlazingTypeCount('window'),
    SkylightTypes: useGlazingTypeCount('skylight'),
    Rooms: useProject((project) => project.rooms.length),
  };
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
            {route === 'Rooms' && activeSection === 'Rooms' && (
              <SidebarRooms activeRoomId={activeRoomId} openRoute={openRoute} />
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
