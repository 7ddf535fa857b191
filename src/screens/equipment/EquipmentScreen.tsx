import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function EquipmentScreen(): ReactElement {
  return <Column />;
}
