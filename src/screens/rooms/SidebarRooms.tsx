import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/Column';
import { useProject } from '../../store/OpenProjectContext';
import { SidebarItem } from '../workspace/SidebarItem';
import { findActiveRoomId, type OpenRoute, type StackRoute } from '../workspace/workspaceRoute';

/** With more rows the sections under Rooms would leave the sidebar's viewport. */
const MAX_ROW_COUNT = 5;

interface SidebarRoomsProps {
  routes: readonly StackRoute[];
  openRoute: OpenRoute;
}

/** The rooms around the open one. The Rooms screen lists them all. */
export function SidebarRooms({ routes, openRoute }: SidebarRoomsProps): ReactElement {
  const rooms = useProject((project) => project.rooms);
  const isRoomByRoom = useProject((project) => project.mode === 'room');
  const isAdding = routes.at(-1)?.name === 'NewRoom';
  const activeRoomId = findActiveRoomId(routes);
  const visibleCount = rooms.length > MAX_ROW_COUNT ? MAX_ROW_COUNT - 1 : rooms.length;
  const activeIndex = rooms.findIndex((room) => room.id === activeRoomId);
  const startIndex = Math.max(0, Math.min(activeIndex - 1, rooms.length - visibleCount));
  return (
    <Column style={styles.list}>
      {rooms.slice(startIndex, startIndex + visibleCount).map(({ id, name }) => (
        <SidebarItem
          key={id}
          title={name}
          isNested
          isSelected={id === activeRoomId && !isAdding}
          onPress={() => openRoute({ name: 'Room', params: { roomId: id } })}
        />
      ))}
      {visibleCount < rooms.length && (
        <SidebarItem
          title={`${rooms.length - visibleCount} more…`}
          isNested
          onPress={() => openRoute({ name: 'Rooms' })}
        />
      )}
      {isRoomByRoom && (
        <SidebarItem
          title="Add room"
          icon="plus"
          isSelected={isAdding}
          isNested
          onPress={() => openRoute({ name: 'NewRoom', params: {} })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ list: { marginTop: 2 } });
