import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function NewProjectScreen(): ReactElement {
  return <Column />;
}
