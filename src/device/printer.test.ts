import { printToFileAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

test.each([
  ['letter', 612, 792],
  ['a4', 595, 842],
] as const)('prints %s at %d by %d points', async (paperSize, width, height) => {
  await printer.printToPdf('<p>Report</p>', { paperSize, marginPt: 36 });
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Report</p>',
    width,
    height,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

test('returns the URI of the PDF', async () => {
  const uri = await printer.printToPdf('', { paperSize: 'a4', marginPt: 0 });
  expect(uri).toBe('file:///cache/Print/1.pdf');
});

test('rejects when rendering fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('not rendered'));
  const printing = printer.printToPdf('', { paperSize: 'a4', marginPt: 0 });
  await expect(printing).rejects.toThrow('not rendered');
});
