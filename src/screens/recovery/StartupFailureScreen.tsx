import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function StartupFailureScreen(_props: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  return <Column />;
}
