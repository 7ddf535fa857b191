import type { OpenRoute } from '../workspace/workspaceRoute';
import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function SidebarRooms(_props: {
  activeRoomId: string | undefined;
  openRoute: OpenRoute;
}): ReactElement {
  return <Column />;
}
