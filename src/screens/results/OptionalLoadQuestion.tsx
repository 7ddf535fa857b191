import type { ReactElement } from 'react';

import type { CalculatedProject } from '../../calculation/calculateProject';
import {
  describeAltitudeOption,
  describeGlassPeakOption,
} from '../../calculation/optionalLoadText';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { useUnitSystem } from '../../store/AppContext';
import { QuestionCard } from './QuestionCard';
import { useAnswerEdit } from './useAnswerEdit';

const options = {
  altitude: { title: 'Altitude', field: 'includeAltitude', describe: describeAltitudeOption },
  glassPeak: {
    title: 'Glass peak',
    field: 'includeAedExcursion',
    describe: describeGlassPeakOption,
  },
} as const;

const answers = [
  { label: 'Include (recommended)', isIncluded: true },
  { label: 'Leave out', isIncluded: false },
];

interface OptionalLoadQuestionProps {
  option: keyof typeof options;
  result: CalculatedProject;
  isOpen: boolean;
}

export function OptionalLoadQuestion({
  option,
  result,
  isOpen,
}: OptionalLoadQuestionProps): ReactElement {
  const unitSystem = useUnitSystem();
  const applyEdit = useAnswerEdit();
  const { title, field, describe } = options[option];
  const answer = result.project[field];
  // Other answers can raise the load until the glass peak is too small a part of it to ask about.
  const closedStatus = answer === undefined ? 'optional' : 'answered';
  return (
    <QuestionCard
      title={title}
      prompt={describe(result, unitSystem)}
      status={isOpen ? 'open' : closedStatus}
    >
      <Row wraps role="radiogroup" aria-label={title}>
        {answers.map(({ label, isIncluded }) => (
          <Chip
            key={label}
            label={label}
            spokenLabel={`${title}: ${label}`}
            isSelected={answer === isIncluded}
            onPress={() => applyEdit((project) => ({ ...project, [field]: isIncluded }))}
          />
        ))}
      </Row>
    </QuestionCard>
  );
}
