import type { LoadResult } from '../calculation/calculateLoads';
import type { CalculatedProject } from '../calculation/calculateProject';
import type { OptionEvaluation } from '../calculation/sizing/evaluateOption';
import { evaluateProjectOption } from '../calculation/sizing/evaluateProjectOption';
import { BALANCE_CHART_TITLE } from '../charts/balanceChart';
import { createFitGauge } from '../charts/fitGauge';
import { findChosenOption } from '../domain/sizingEdits';
import { improvementLabels } from '../domain/sizingLabels';
import type { EquipmentOption } from '../domain/sizingPlan';
import { evaluateSelectedImprovements } from '../templates/improvements/evaluateImprovements';
import { joinQuantityParts } from '../units/formatQuantity';
import type { UnitSystem } from '../units/quantityKinds';
import {
  renderBadge,
  renderFigure,
  renderNote,
  renderNotice,
  renderSection,
  renderSubsection,
  renderTiles,
} from './html/blocks';
import { html, type Html, type HtmlContent } from './html/html';
import { renderTable, type TableRow } from './html/table';
import { describeBalance } from './sizing/balanceText';
import { describeExcludedBlowerHeat, describeFits, FIT_TITLE } from './sizing/fitText';
import { compareLoads, compareSizes, IMPROVEMENT_SIZES_NOTE } from './sizing/improvementText';
import {
  describeOptionUnits,
  describeSourceConditions,
  formatOptionName,
  SOURCE_CONDITIONS_TITLE,
} from './sizing/optionText';
import { renderBalanceChart, renderFitGauge } from './sizing/sizingFigures';

const SECTION_TITLE = 'Equipment sizing';

function renderFits(evaluation: OptionEvaluation, unitSystem: UnitSystem): Html {
  const rows = describeFits(evaluation, unitSystem).map(
    ({ fit, title, verdict, sentence, advice }) => {
      const gauge = createFitGauge(fit);
      return {
        cells: [
          title,
          renderBadge(verdict.label, verdict.tone),
          gauge && renderFitGauge(gauge),
          [sentence, advice?.split('\n').map(renderNote)],
        ],
      };
    },
  );
  return renderTable(
    [
      { label: FIT_TITLE, widthPercent: 19 },
      { label: 'Verdict', widthPercent: 18 },
      { label: 'Green is acceptable', widthPercent: 26 },
      { label: 'Maker’s capacity' },
    ],
    rows,
  );
}

function renderBalance({ balance, option }: OptionEvaluation, unitSystem: UnitSystem): HtmlContent {
  if (!balance) return undefined;
  const { tiles, summary, note } = describeBalance(balance, option, unitSystem);
  return renderSubsection(BALANCE_CHART_TITLE, [
    html`<p class="description">${summary}</p>`,
    renderFigure(renderBalanceChart(balance, summary, unitSystem), note),
    renderTiles(tiles.map((tile) => ({ label: tile.label, value: joinQuantityParts(tile) }))),
  ]);
}

function renderOption(
  option: EquipmentOption,
  result: CalculatedProject,
  unitSystem: UnitSystem,
): Html {
  const evaluation = evaluateProjectOption(option, result);
  const warning = describeSourceConditions(option, result.conditions, unitSystem);
  const blowerNote = option.coolingKind && describeExcludedBlowerHeat(evaluation.loads, unitSystem);
  return renderSection(SECTION_TITLE, [
    html`<h3>${formatOptionName(option, unitSystem)}</h3>`,
    option.name?.trim() && renderNote(describeOptionUnits(option)),
    warning && renderNotice('warning', SOURCE_CONDITIONS_TITLE, warning),
    renderFits(evaluation, unitSystem),
    blowerNote && renderNote(blowerNote),
    renderBalance(evaluation, unitSystem),
  ]);
}

function renderImprovements(result: CalculatedProject, unitSystem: UnitSystem): HtmlContent {
  const { offered, improvedLoads } = evaluateSelectedImprovements(result, unitSystem);
  if (offered.length === 0) return undefined;

  const createCells = (loads: LoadResult): HtmlContent[] => [
    ...compareLoads(result.loads, loads, unitSystem).map(({ after, change }) => [
      after,
      loads !== result.loads && renderNote(change),
    ]),
    ...compareSizes(result.loads, loads, unitSystem).map(({ after }) => after),
  ];
  const rows: TableRow[] = [
    { cells: ['The house today', ...createCells(result.loads)] },
    ...offered.map(({ kind, target, loads }) => ({
      cells: [
        [`${improvementLabels[kind]}: ${target.label}`, target.changes.map(renderNote)],
        ...createCells(loads),
      ],
    })),
  ];
  if (offered.length > 1) {
    rows.push({ kind: 'total', cells: ['All together', ...createCells(improvedLoads)] });
  }
  const figureColumns = [
    ...compareLoads(result.loads, improvedLoads, unitSystem),
    ...compareSizes(result.loads, improvedLoads, unitSystem),
  ].map(({ label }) => ({ label, isNumeric: true }));
  return renderSection(
    'Improvements',
    [
      renderTable([{ label: 'Improvement', widthPercent: 42 }, ...figureColumns], rows),
      renderNote(IMPROVEMENT_SIZES_NOTE),
    ],
    {
      description:
        'What each would change on its own. Every other figure in this report is for the house as it is today.',
    },
  );
}

/** Renders the chosen option and the selected improvements. Undefined when there is neither. */
export function renderSizingSection(
  result: CalculatedProject,
  unitSystem: UnitSystem,
): HtmlContent {
  const { sizing } = result.project;
  const option = findChosenOption(sizing);
  const hasImprovements = Object.values(sizing.improvements ?? {}).some(
    (choice) => choice.isSelected,
  );
  if (!option && !hasImprovements) return undefined;
  if (result.draftReasons.length > 0) {
    const message = 'Equipment is not sized on a draft, because its loads may still change.';
    return renderSection(SECTION_TITLE, renderNotice('warning', 'No verdict yet', message));
  }
  return [
    option && renderOption(option, result, unitSystem),
    renderImprovements(result, unitSystem),
  ];
}
