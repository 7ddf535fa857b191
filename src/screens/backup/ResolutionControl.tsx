import type { ReactElement } from 'react';

import { createChoices } from '../../components/choices';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ConflictResolution } from '../../storage/archive/importArchive';

const resolutions = ['keepBoth', 'replace'] as const;
const choicesByScope = {
  one: createChoices(resolutions, { keepBoth: 'Keep both', replace: 'Replace' }),
  all: createChoices(resolutions, { keepBoth: 'Keep both for all', replace: 'Replace all' }),
};

interface ResolutionControlProps {
  label: string;
  scope: keyof typeof choicesByScope;
  value: ConflictResolution | undefined;
  onChange: (resolution: ConflictResolution) => void;
}

export function ResolutionControl({ scope, ...props }: ResolutionControlProps): ReactElement {
  return <SegmentedControl {...props} choices={choicesByScope[scope]} />;
}
