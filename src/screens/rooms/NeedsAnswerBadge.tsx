import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';

/** Marks an empty input without which the load is wrong. */
export function NeedsAnswerBadge(): ReactElement {
  return <Badge label="Needs an answer" tone="warning" />;
}
