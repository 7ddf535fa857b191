import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function WindowTypesScreen(): ReactElement {
  return <Column />;
}
