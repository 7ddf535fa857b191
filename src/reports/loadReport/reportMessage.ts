import type { CalculatedProject } from '../../calculation/calculateProject';
import type { Company } from '../../domain/settings';
import { formatNumber, formatQuantity } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { getDisplayTotals } from '../displayTotals';

export const LOAD_REPORT_KIND = 'Load calculation';

/** Returns a title such as "Load calculation: 14 Alder Street", for the document and its mail. */
export function formatReportTitle({ project, draftReasons }: CalculatedProject): string {
  return `${LOAD_REPORT_KIND}${draftReasons.length > 0 ? ' (draft)' : ''}: ${project.name}`;
}

/** Returns plain text with the two totals, signed with the company's name and contact lines. */
export function formatMailBody(
  { project, loads, draftReasons }: CalculatedProject,
  unitSystem: UnitSystem,
  company: Company,
): string {
  const { heating, cooling, unit } = getDisplayTotals(loads.totals, unitSystem);
  const capacity = formatQuantity(loads.totals.coolingTotalBtuh, 'capacity', unitSystem);
  const paragraphs = [
    `The ${draftReasons.length > 0 ? 'draft ' : ''}load calculation for ${project.name} is attached.`,
    `Heating: ${formatNumber(heating, 0)} ${unit}\nCooling: ${formatNumber(cooling, 0)} ${unit} (${capacity})`,
    [company.name, ...company.lines].filter(Boolean).join('\n'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
