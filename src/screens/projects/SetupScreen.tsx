import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function SetupScreen(): ReactElement {
  return <Column />;
}
