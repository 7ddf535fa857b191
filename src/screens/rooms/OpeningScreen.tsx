import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function OpeningScreen(
  _props: StaticScreenProps<{
    roomId: string;
    surfaceId: string;
    openingId: string;
    isNew?: boolean;
  }>,
): ReactElement {
  return <Column />;
}
