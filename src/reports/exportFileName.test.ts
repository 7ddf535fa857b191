import { Buffer } from 'node:buffer';

import fc from 'fast-check';

import { createExportFileName, parseExportTime } from './exportFileName';

const date = new Date(2027, 0, 10, 14, 32);
const createName = (subject: string) => createExportFileName(subject, 'Load report', 'pdf', date);

describe('createExportFileName', () => {
  it.each([
    ['14 Alder St.', '14 Alder St. - Load report 2027-01-10 1432.pdf'],
    ['Küche, "groß"', 'Küche, groß - Load report 2027-01-10 1432.pdf'],
    ['田中邸', '田中邸 - Load report 2027-01-10 1432.pdf'],
    ['../x', 'x - Load report 2027-01-10 1432.pdf'],
    ['=SUM(A1)', 'SUM(A1) - Load report 2027-01-10 1432.pdf'],
    ['Unit #4\n50% done', 'Unit 4 50 done - Load report 2027-01-10 1432.pdf'],
    ['///', 'Load report 2027-01-10 1432.pdf'],
  ])('names the export of %j', (subject, expectedName) => {
    expect(createName(subject)).toBe(expectedName);
  });

  it('returns one visible path segment for any subject', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary-ascii' }), (subject) => {
        expect(createName(subject)).toMatch(/^[^.\s][^/\\:*?"<>|\n]*$/);
      }),
    );
  });

  it('stays within 255 bytes without splitting a character', () => {
    const name = createName(`a${'🏠'.repeat(200)}`);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    expect(Buffer.from(name).toString()).toBe(name);
  });
});

describe('parseExportTime', () => {
  it('reads the time of the export, not one in the subject', () => {
    expect(parseExportTime(createName('2001-02-03 0405.pdf'))).toEqual(date);
  });

  it('returns undefined for a name without a time', () => {
    expect(parseExportTime('notes.txt')).toBeUndefined();
  });
});
