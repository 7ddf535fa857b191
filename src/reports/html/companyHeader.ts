import { format } from 'date-fns/format';

import type { Company } from '../../domain/settings';
import { renderPhrases } from './blocks';
import { html, type Html } from './html';

export interface Letterhead {
  company: Company;
  /** A base64 `data:` URI, because iOS does not print `file://` images. */
  logoDataUri?: string;
  date: Date;
}

/** Returns the contact lines, then the license number. */
export function listCompanyDetails({ lines, licenseNumber }: Company): string[] {
  return licenseNumber ? [...lines, `License ${licenseNumber}`] : lines;
}

export function formatDocumentDate(date: Date): string {
  return format(date, 'MMMM d, yyyy');
}

/** `documentKind` is a short name, such as "Load calculation". */
export function renderCompanyHeader(
  { company, logoDataUri, date }: Letterhead,
  documentKind: string,
): Html {
  return html`<header>
    ${logoDataUri && html`<img class="logo" alt="Logo" src="${logoDataUri}" />`}
    <div class="company">
      <div class="company-name">${company.name}</div>
      <div>${renderPhrases(listCompanyDetails(company))}</div>
    </div>
    <div class="document-kind">
      <div class="overline">${documentKind}</div>
      <div>${formatDocumentDate(date)}</div>
    </div>
  </header>`;
}
