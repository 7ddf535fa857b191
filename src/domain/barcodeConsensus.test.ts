import { addBarcodeFrame, getAcceptedBarcode, initialBarcodeConsensus } from './barcodeConsensus';

function scanFrames(frames: string[]): string | undefined {
  return getAcceptedBarcode(frames.reduce(addBarcodeFrame, initialBarcodeConsensus));
}

describe('barcode consensus', () => {
  it('accepts three equal frames after two misread frames', () => {
    expect(scanFrames(['1BRJ13', '1BRJ13', 'ABRJ13', 'ABRJ13', 'ABRJ13'])).toBe('ABRJ13');
  });

  it('accepts nothing after two equal frames', () => {
    expect(scanFrames(['1BRJ13', '1BRJ13'])).toBeUndefined();
  });

  it('restarts the count at a different frame', () => {
    expect(scanFrames(['1BRJ13', '1BRJ13', 'ABRJ13', '1BRJ13'])).toBeUndefined();
  });

  it('does not accept blank frames', () => {
    expect(scanFrames(['', '', ''])).toBeUndefined();
  });
});
