import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function SystemsScreen(): ReactElement {
  return <Column />;
}
