import type { ReactElement } from 'react';

import type { CalculatedProject } from '../../calculation/calculateProject';
import { absentPartLabels } from '../../calculation/draftReasonText';
import {
  describeAltitudeOption,
  describeGlassPeakOption,
} from '../../calculation/optionalLoadText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SwitchField } from '../../components/fields/SwitchField';
import { Section } from '../../components/Section';
import { setPartAbsence } from '../../domain/absentEnvelopeParts';
import { useUnitSystem } from '../../store/AppContext';
import { useAnswerEdit } from './useAnswerEdit';

/** The answers to draft questions, which stay changeable after the draft is complete. */
export function AnswersSection({ result }: { result: CalculatedProject }): ReactElement {
  const unitSystem = useUnitSystem();
  const applyEdit = useAnswerEdit();
  return (
    <Section title="In this calculation">
      <Card>
        <SwitchField
          label="Correct for altitude"
          help={describeAltitudeOption(result, unitSystem)}
          value={result.conditions.isAltitudeApplied}
          onChange={(includeAltitude) => applyEdit((project) => ({ ...project, includeAltitude }))}
        />
        <Divider />
        <SwitchField
          label="Include the glass peak"
          help={describeGlassPeakOption(result, unitSystem)}
          value={result.project.includeAedExcursion}
          onChange={(includeAedExcursion) =>
            applyEdit((project) => ({ ...project, includeAedExcursion }))
          }
        />
        {result.project.absentEnvelopeParts.length > 0 && <Divider />}
        {result.project.absentEnvelopeParts.map((part) => (
          <SwitchField
            key={part}
            label={absentPartLabels[part]}
            value
            onChange={(isAbsent) => applyEdit((project) => setPartAbsence(project, part, isAbsent))}
          />
        ))}
      </Card>
    </Section>
  );
}
