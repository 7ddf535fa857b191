import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function RoomScreen(_props: StaticScreenProps<{ roomId: string }>): ReactElement {
  return <Column />;
}
