import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function RoomsScreen(): ReactElement {
  return <Column />;
}
