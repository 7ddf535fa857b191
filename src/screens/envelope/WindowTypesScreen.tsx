import type { ReactElement } from 'react';

import { GlazingTypesPage } from './GlazingTypesPage';

export function WindowTypesScreen(): ReactElement {
  return <GlazingTypesPage kind="window" />;
}
