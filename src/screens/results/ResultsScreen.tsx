import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function ResultsScreen(): ReactElement {
  return <Column />;
}
