export type PaperSize = 'letter' | 'a4';

export interface PageLayout {
  paperSize: PaperSize;
  /** All four margins, in points (1/72 in). The HTML must set the same in CSS `@page` for Android. */
  marginPt: number;
}

export interface Printer {
  /**
   * Returns the URI of a temporary PDF, for `FileStore.moveFile`. Images in `html` must be data
   * URIs, because iOS drops `file://` images.
   */
  printToPdf(html: string, layout: PageLayout): Promise<string>;
}
