import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { CalculatedProject } from '../../calculation/calculateProject';
import { useUnitSystem } from '../../store/AppContext';
import { useProject } from '../../store/OpenProjectContext';
import {
  createImprovementEvaluator,
  type ImprovementsEvaluation,
} from '../../templates/improvements/evaluateImprovements';

function selectLoadInputs({ project, input }: CalculatedProject): object {
  const { sizing, updatedAt, ...survey } = project;
  return { ...survey, ...input.settings };
}

/** Evaluates the current choices. A result that differs only in its sizing plan is not evaluated. */
export function useImprovements(result: CalculatedProject): ImprovementsEvaluation {
  const unitSystem = useUnitSystem();
  const choices = useProject((project) => project.sizing.improvements);
  const [surveyed, setSurveyed] = useState(result);
  if (!shallow(selectLoadInputs(result), selectLoadInputs(surveyed))) setSurveyed(result);

  const evaluate = useMemo(
    () => createImprovementEvaluator(surveyed, unitSystem),
    [surveyed, unitSystem],
  );
  return useMemo(() => evaluate(choices), [evaluate, choices]);
}
