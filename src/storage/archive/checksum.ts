import { ZipPassThrough } from 'fflate';

/** Returns the unsigned CRC-32 of `bytes`. fflate offers it only through its ZIP streams. */
export function calculateCrc32(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

export function formatCrc32(crc32: number): string {
  return crc32.toString(16).padStart(8, '0');
}
