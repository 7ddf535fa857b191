import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function SizingScreen(): ReactElement {
  return <Column />;
}
