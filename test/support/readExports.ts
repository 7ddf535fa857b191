import { Buffer } from 'node:buffer';

import { unzipSync } from 'fflate';
import { parse } from 'papaparse';

/** Room names that HTML, a spreadsheet or a file system could mistake for something else. */
export const hostileNames = ['<img src=x onerror=alert(1)>', '=SUM(A1)', 'Küche, "groß"', '../x'];

const charactersByEntity: Record<string, string> = {
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&amp;': '&',
};

/** Returns what a reader sees of `markup`, with single spaces. */
export function readHtmlText(markup: string) {
  return markup
    .replace(/<head>.*<\/head>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&[\w#]+;/g, (entity) => charactersByEntity[entity] ?? entity)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the visible cell texts of the first table that follows `precedingText`. */
export function readHtmlTable(markup: string, precedingText: string) {
  const startIndex = markup.indexOf(precedingText);
  if (startIndex === -1) throw new Error(`markup does not contain "${precedingText}"`);
  const table = markup.slice(startIndex, markup.indexOf('</table>', startIndex));
  return [...table.matchAll(/<tr\b(?![^>]* hidden).*?<\/tr>/gs)].map(([row]) =>
    [...row.matchAll(/<t[hd]\b.*?<\/t[hd]>/gs)].map(([cell]) => readHtmlText(cell)),
  );
}

export function readCsvRows(text: string) {
  return parse<string[]>(text).data;
}

export function readZipFiles(bytes: Uint8Array) {
  return Object.entries(unzipSync(bytes)).map(([name, content]) => ({
    name,
    text: Buffer.from(content).toString(),
  }));
}
