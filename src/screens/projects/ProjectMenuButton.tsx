import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function ProjectMenuButton(_props: { onOpenSetup: () => void }): ReactElement {
  return <Column />;
}
