import type { ReactElement } from 'react';

import { Column } from '../../components/Column';

export function ExportButton(_props: {
  onCompleteDraft: () => void;
  isCompact?: boolean;
}): ReactElement {
  return <Column />;
}
