import type { ReactElement } from 'react';

import { createChoices } from '../../components/choices';
import { Column } from '../../components/Column';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { bindField } from '../../components/fields/editor';
import { tightnessLabels } from '../../domain/airLeakageLabels';
import {
  resolveLeakageMethod,
  selectLeakageMethod,
  type LeakageMethod,
} from '../../domain/systemEdits';
import { tightnessClasses } from '../../domain/systemInputs';
import { useProjectEditor } from '../workspace/useProjectEditor';
import { AirChangeFields } from './AirChangeFields';
import { AirLeakageDetails } from './AirLeakageDetails';
import { AssumedInputRow } from './AssumedInputRow';
import { BlowerDoorFields } from './BlowerDoorFields';
import { MethodField } from './MethodField';
import { getLeakageFigures } from './resultFigures';
import { ResultStrip } from './ResultStrip';
import { useAssumableEditor } from './useAssumableEditor';
import { useInputMethod } from './useInputMethod';

/** Each value is the method that its choice starts with. */
const sourceChoices = [
  { value: 'tightness', label: 'Tightness' },
  { value: 'cfm50', label: 'Blower door' },
  { value: 'ach', label: 'Air changes' },
] as const;

const sourcesByMethod = {
  tightness: 'tightness',
  cfm50: 'cfm50',
  ach50: 'cfm50',
  ach: 'ach',
  seasonalAch: 'ach',
} as const satisfies Record<LeakageMethod, LeakageMethod>;

const storyChoices = [
  { value: 1, label: 'One' },
  { value: 2, label: 'Two' },
  { value: 3, label: 'Three' },
];

/** The air leakage of the open project, by any of its methods. */
export function AirLeakageFields(): ReactElement {
  const editor = useAssumableEditor('airLeakage');
  const projectEditor = useProjectEditor();
  const project = editor.value;
  const [method, setMethod] = useInputMethod<LeakageMethod>((lastMethod) =>
    resolveLeakageMethod(project, lastMethod),
  );
  const source = method && sourcesByMethod[method];
  const isAnswered = resolveLeakageMethod(project) !== undefined;

  function changeMethod(nextMethod: LeakageMethod): void {
    setMethod(nextMethod);
    editor.edit((current) => selectLeakageMethod(current, nextMethod));
  }

  return (
    <Column gap="lg">
      <MethodField
        label="Find leakage from"
        help={method ? undefined : 'Not entered. With no test result, go by tightness.'}
        choices={sourceChoices}
        value={source}
        onChange={(nextSource) => nextSource !== source && changeMethod(nextSource)}
      />
      {source === 'tightness' && (
        <ChoiceField
          label="How tight is the house?"
          choices={createChoices(tightnessClasses, tightnessLabels)}
          {...bindField(editor, 'tightness')}
        />
      )}
      {method && source === 'cfm50' && (
        <BlowerDoorFields {...{ editor, method }} onMethodChange={changeMethod} />
      )}
      {method && source === 'ach' && (
        <AirChangeFields {...{ editor, method }} onMethodChange={changeMethod} />
      )}
      {(source === 'tightness' || source === 'cfm50') && (
        <ChoiceField
          label="Stories above grade"
          choices={storyChoices}
          {...bindField(projectEditor, 'storyCount')}
          error={
            isAnswered && project.storyCount === undefined
              ? 'Pick the number of stories. A taller house leaks more.'
              : undefined
          }
        />
      )}
      <AssumedInputRow input="airLeakage" subject="air leakage" />
      {isAnswered && <ResultStrip subject="Air leakage" selectFigures={getLeakageFigures} />}
      <AirLeakageDetails method={method} />
    </Column>
  );
}
