import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function SkylightTypesScreen(): ReactElement {
  return <Column />;
}
