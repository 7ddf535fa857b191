import { printToFileAsync } from 'expo-print';

import type { PaperSize, Printer } from '../services/Printer';

/** In points. Android accepts only integers. */
const pageSizes: Record<PaperSize, { width: number; height: number }> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

export const printer: Printer = {
  async printToPdf(html, { paperSize, marginPt }) {
    const { uri } = await printToFileAsync({
      html,
      ...pageSizes[paperSize],
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      // Android's web view would otherwise scale the text by the system font size.
      textZoom: 100,
    });
    return uri;
  },
};
