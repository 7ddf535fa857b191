import type { Company } from '../../../domain/settings';

/** Hints for the contact lines that the form always shows. */
export const contactLineHints = ['Street address', 'Phone', 'Email or website'];

export function addBlankContactLines(company: Company): Company {
  const blankLines = contactLineHints.slice(company.lines.length).map(() => '');
  return { ...company, lines: [...company.lines, ...blankLines] };
}

/** Removes outer spaces, blank contact lines and a blank license number. */
export function trimCompany(company: Company): Company {
  return {
    ...company,
    name: company.name.trim(),
    lines: company.lines.map((line) => line.trim()).filter((line) => line !== ''),
    licenseNumber: company.licenseNumber?.trim() || undefined,
  };
}
