import { useState, type ReactElement } from 'react';

import type { CalculatedProject } from '../../calculation/calculateProject';
import {
  dismissCheck,
  findInputChecks,
  restoreCheck,
} from '../../calculation/checks/findInputChecks';
import type { CheckTarget } from '../../calculation/checks/inputCheck';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Disclosure } from '../../components/Disclosure';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useServices, useUnitSystem } from '../../store/AppContext';
import { useAnswerEdit } from './useAnswerEdit';

const INITIAL_CHECK_COUNT = 3;

interface InputChecksSectionProps {
  result: CalculatedProject;
  onReview: (target: CheckTarget) => void;
}

export function InputChecksSection({
  result,
  onReview,
}: InputChecksSectionProps): ReactElement | null {
  const { createId } = useServices();
  const applyEdit = useAnswerEdit();
  const [showsAll, setShowsAll] = useState(false);
  const { active, dismissed } = findInputChecks(result, useUnitSystem());
  if (active.length === 0 && dismissed.length === 0) return null;

  const shownChecks = showsAll ? active : active.slice(0, INITIAL_CHECK_COUNT);
  const hiddenCount = active.length - shownChecks.length;
  return (
    <Section title="Worth a second look">
      {shownChecks.map(({ id, severity, title, message, target, fix }) => (
        <Notice key={id} tone={severity === 'warning' ? 'warning' : 'info'} {...{ title, message }}>
          {fix && (
            <Chip
              label={fix.label}
              spokenLabel={`${fix.label}: ${title}`}
              onPress={() => applyEdit((project) => fix.apply(project, createId))}
            />
          )}
          {target && (
            <Chip
              label="Review"
              spokenLabel={`Review: ${title}`}
              onPress={() => onReview(target)}
            />
          )}
          <Chip
            label="Dismiss"
            spokenLabel={`Dismiss: ${title}`}
            onPress={() => applyEdit((project) => dismissCheck(project, id))}
          />
        </Notice>
      ))}
      {hiddenCount > 0 && (
        <Button label={`Show ${hiddenCount} more`} onPress={() => setShowsAll(true)} />
      )}
      {dismissed.length > 0 && (
        <Disclosure title={`${dismissed.length} dismissed`} subject="input checks">
          <RowGroup>
            {dismissed.map(({ id, title }) => (
              <ListRow
                key={id}
                title={title}
                trailing={
                  <Chip
                    label="Restore"
                    spokenLabel={`Restore: ${title}`}
                    onPress={() => applyEdit((project) => restoreCheck(project, id))}
                  />
                }
              />
            ))}
          </RowGroup>
        </Disclosure>
      )}
    </Section>
  );
}
