import type { ReactElement } from 'react';

import { GlazingTypesPage } from './GlazingTypesPage';

export function SkylightTypesScreen(): ReactElement {
  return <GlazingTypesPage kind="skylight" />;
}
