import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function EnvelopeTypesScreen(): ReactElement {
  return <Column />;
}
