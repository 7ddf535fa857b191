import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function SettingsScreen(): ReactElement {
  return <Column />;
}
