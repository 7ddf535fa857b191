import type { PageLayout } from '../../services/Printer';

const PAGE_MARGIN_PT = 40;

/** The regions whose default paper is US Letter. Every other region uses A4. */
const letterRegionCodes = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns the layout for both `renderDocument` and the printer. Without a region it is Letter. */
export function getPageLayout(regionCode: string | null): PageLayout {
  const isLetter = regionCode === null || letterRegionCodes.includes(regionCode);
  return { paperSize: isLetter ? 'letter' : 'a4', marginPt: PAGE_MARGIN_PT };
}
