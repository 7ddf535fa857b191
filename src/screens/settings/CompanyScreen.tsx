import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function CompanyScreen(): ReactElement {
  return <Column />;
}
