import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function SurfaceScreen(
  _props: StaticScreenProps<{ roomId: string; surfaceId: string; isNew?: boolean }>,
): ReactElement {
  return <Column />;
}
