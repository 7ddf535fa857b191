import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import type { AssumableInput } from '../../domain/project';
import { confirmInput } from '../../domain/systemEdits';
import { useProject, useProjectActions } from '../../store/OpenProjectContext';

interface AssumedInputRowProps {
  input: AssumableInput;
  /** For screen readers: "Confirm air leakage". */
  subject: string;
}

/** Marks an input that a template chose, until the user confirms or changes it. */
export function AssumedInputRow({ input, subject }: AssumedInputRowProps): ReactElement | null {
  const { editProject } = useProjectActions();
  const isAssumed = useProject((project) => project.assumedInputs.includes(input));
  if (!isAssumed) return null;
  return (
    <Row wraps justify="space-between">
      <Badge label="Assumed" tone="warning" />
      <Chip
        label="Confirm"
        spokenLabel={`Confirm ${subject}`}
        icon="check"
        onPress={() => editProject((project) => confirmInput(project, input))}
      />
    </Row>
  );
}
