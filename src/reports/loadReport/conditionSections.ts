import type { CalculatedProject } from '../../calculation/calculateProject';
import { weatherCredit } from '../../catalog/dataCredits';
import type { UnitSystem } from '../../units/quantityKinds';
import { createDesignConditionRows } from '../designConditionRows';
import { renderColumns, renderFacts, renderSection } from '../html/blocks';
import { html, type Html } from '../html/html';
import { renderTableNote } from './annotations';
import { createPlanReviewFacts } from './planReviewFacts';

/** Renders the design conditions beside the table that a plans examiner copies from. */
export function renderConditionSections(result: CalculatedProject, unitSystem: UnitSystem): Html {
  const conditions = renderSection('Design conditions', [
    renderFacts(createDesignConditionRows(result, unitSystem)),
    renderTableNote(`Weather station ${result.city.id}. Source: ${weatherCredit.text}`),
  ]);
  const planReview = renderSection(
    `Facts for plan review${result.draftReasons.length > 0 ? ' (draft)' : ''}`,
    renderFacts(createPlanReviewFacts(result, unitSystem)),
  );
  return html`<div class="paired-sections">${renderColumns([conditions, planReview])}</div>`;
}
