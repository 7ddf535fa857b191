import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function DraftScreen(): ReactElement {
  return <Column />;
}
