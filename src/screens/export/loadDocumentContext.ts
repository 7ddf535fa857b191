import type { Company } from '../../domain/settings';
import type { DocumentContext } from '../../reports/html/document';
import { getPageLayout } from '../../reports/html/pageLayout';
import type { Services } from '../../services/Services';

/** A logo is stored as a PNG. One whose file is gone is left out of the document. */
async function loadLogoDataUri(
  { fileStore }: Pick<Services, 'fileStore'>,
  fileName: string | undefined,
): Promise<string | undefined> {
  if (fileName === undefined || !(await fileStore.hasFile('images', fileName))) return undefined;
  return `data:image/png;base64,${await fileStore.readBase64(fileStore.getUri('images', fileName))}`;
}

/** Returns the company with its logo, the current time and the region's paper. */
export async function loadDocumentContext(
  services: Pick<Services, 'fileStore' | 'regionCode'>,
  company: Company,
): Promise<DocumentContext> {
  return {
    company,
    logoDataUri: await loadLogoDataUri(services, company.logoFileName),
    date: new Date(),
    layout: getPageLayout(services.regionCode),
  };
}
