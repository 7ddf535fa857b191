import type { ReactElement } from 'react';

import { createChoices } from '../../components/choices';
import { Column } from '../../components/Column';
import { Disclosure } from '../../components/Disclosure';
import { bindField, narrowEditor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { SelectField } from '../../components/fields/SelectField';
import { ductLocationParts, ductSpaceLabels, ductSpaces } from '../../domain/ductLabels';
import { quantityRules } from '../../domain/quantityRules';
import {
  ductMethods,
  hasDuctAreaDetail,
  hasDuctOverride,
  resetDucts,
  resolveDuctMethod,
  setDuctSpace,
  type DuctMethod,
} from '../../domain/systemEdits';
import { AssumedInputRow } from './AssumedInputRow';
import { DuctAreaFields } from './DuctAreaFields';
import { DuctEstimateFields } from './DuctEstimateFields';
import { DuctOverrideFields } from './DuctOverrideFields';
import { MethodField } from './MethodField';
import { getDuctFigures } from './resultFigures';
import { ResultStrip } from './ResultStrip';
import { useAssumableEditor } from './useAssumableEditor';
import { useInputMethod } from './useInputMethod';

const methodLabels: Record<DuctMethod, string> = {
  none: 'None or inside',
  location: 'By location',
  percent: 'Percent',
};

const methodHelp: Partial<Record<DuctMethod, string>> = {
  none: 'No ducts, or all of them in heated and cooled space.',
};

/** The ducts of the open project, by any of their methods. */
export function DuctFields(): ReactElement {
  const editor = useAssumableEditor('ducts');
  const project = editor.value;
  const { ducts } = project;
  const [method, setMethod] = useInputMethod<DuctMethod>((lastMethod) =>
    resolveDuctMethod(project, lastMethod),
  );
  const ductsEditor =
    ducts &&
    narrowEditor(
      editor,
      (current) => current.ducts ?? ducts,
      (current, nextDucts) => ({ ...current, ducts: nextDucts }),
    );
  const hasLoss = method !== 'none' && resolveDuctMethod(project) !== undefined;

  function changeMethod(nextMethod: DuctMethod): void {
    if (nextMethod === method) return;
    setMethod(nextMethod);
    editor.edit((current) => resetDucts(current, nextMethod));
  }

  return (
    <Column gap="lg">
      <MethodField
        label="Find duct loss from"
        help={
          method ? methodHelp[method] : 'Not entered. For an attic or crawlspace, go by location.'
        }
        choices={createChoices(ductMethods, methodLabels)}
        value={method}
        onChange={changeMethod}
      />
      {method === 'percent' && (
        <NumberField
          label="Duct loss"
          help="Added to both the heating and the cooling load."
          placeholder="Not entered"
          isOptional
          rule={quantityRules.ductLoss}
          {...bindField(editor, 'ductLossPct')}
        />
      )}
      {method === 'location' && (
        <SelectField
          label="Duct location"
          placeholder="Choose where they run"
          choices={createChoices(ductSpaces, ductSpaceLabels)}
          value={ducts && ductLocationParts[ducts.location].space}
          onChange={(space) => editor.edit((current) => setDuctSpace(current, space))}
        />
      )}
      {ductsEditor && <DuctEstimateFields editor={ductsEditor} />}
      <AssumedInputRow input="ducts" subject="ducts" />
      {hasLoss && <ResultStrip subject="Ducts" selectFigures={getDuctFigures} />}
      {(ducts || method === 'percent') && (
        <Disclosure
          subject="ducts"
          isInitiallyOpen={hasDuctOverride(project) || hasDuctAreaDetail(project)}
        >
          {ductsEditor && <DuctAreaFields editor={ductsEditor} />}
          <DuctOverrideFields editor={editor} />
        </Disclosure>
      )}
    </Column>
  );
}
