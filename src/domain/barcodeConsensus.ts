/** One camera frame can misread a character, so a value must repeat before it is offered. */
const REQUIRED_FRAME_COUNT = 3;

/** The latest run of equal consecutive frames. */
export interface BarcodeConsensus {
  data: string;
  frameCount: number;
}

export const initialBarcodeConsensus: BarcodeConsensus = { data: '', frameCount: 0 };

/** Extends the run with a frame's `data`, or starts a new run. A blank frame changes nothing. */
export function addBarcodeFrame(consensus: BarcodeConsensus, data: string): BarcodeConsensus {
  if (data.trim() === '') return consensus;
  return { data, frameCount: data === consensus.data ? consensus.frameCount + 1 : 1 };
}

/** Returns the raw data once enough frames agree. `extractSerial` turns it into a field value. */
export function getAcceptedBarcode(consensus: BarcodeConsensus): string | undefined {
  return consensus.frameCount >= REQUIRED_FRAME_COUNT ? consensus.data : undefined;
}
