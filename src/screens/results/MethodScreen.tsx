import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function MethodScreen(): ReactElement {
  return <Column />;
}
