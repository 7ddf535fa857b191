/** Scanners transmit FNC1 as this character. It ends a GS1 element of variable length. */
const GROUP_SEPARATOR = '\u001d';
const SERIAL_IDENTIFIER = '21';

const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
/** GS1-128, DataBar, DataMatrix, QR Code and DotCode. */
const GS1_SYMBOLOGY_PREFIX = /^\](C1|e0|d2|Q3|J1)/;
const PARENTHESIZED_SERIAL = /^(?:\(\d{2,4}\).*?)?\(21\)(.+?)(?=\(\d{2,4}\)|$)/;
const DIGITAL_LINK_SERIAL = /^https?:\/\/.*\/01\/\d{8,14}\/(?:.*\/)?21\/([\w.-]+)(?:[?#]|$)/i;
/** The GS1 elements of predefined length, which need no separator after them. */
const FIXED_LENGTH_ELEMENT =
  /^(?:00\d{18}|0[1-3]\d{14}|04\d{16}|1[1-9]\d{6}|20\d\d|3[1-6]\d{8}|41\d{14})/;

/** Returns the serial (AI 21) of GS1 `data`, and any other data without its scanner markers. */
export function extractSerial(data: string): string {
  const text = data.trim();
  const payload = text.replace(SYMBOLOGY_PREFIX, '');
  const isElementString =
    GS1_SYMBOLOGY_PREFIX.test(text) ||
    payload.startsWith(GROUP_SEPARATOR) ||
    startsWithGtin(payload);
  const serial =
    PARENTHESIZED_SERIAL.exec(payload)?.[1] ??
    DIGITAL_LINK_SERIAL.exec(payload)?.[1] ??
    (isElementString ? findSerialElement(payload) : undefined);
  return (serial ?? payload).replace(/[^ -~\u00a0-\uffff]+/g, ' ').trim();
}

/** Returns the key that two spellings of one serial share: no case, spaces or punctuation. */
export function normalizeSerial(serial: string): string {
  return serial.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Cameras often omit the symbology prefix. AI 01 with a correct check digit then identifies GS1. */
function startsWithGtin(payload: string): boolean {
  const gtin = /^01(\d{14})/.exec(payload)?.[1];
  if (gtin === undefined) return false;
  const checksum = [...gtin].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return checksum % 10 === 0;
}

function findSerialElement(payload: string): string | undefined {
  const serialElement = payload
    .split(GROUP_SEPARATOR)
    .map(removeFixedLengthElements)
    .find((element) => element.startsWith(SERIAL_IDENTIFIER));
  return serialElement?.slice(SERIAL_IDENTIFIER.length) || undefined;
}

function removeFixedLengthElements(segment: string): string {
  let remainder = segment;
  while (FIXED_LENGTH_ELEMENT.test(remainder)) {
    remainder = remainder.replace(FIXED_LENGTH_ELEMENT, '');
  }
  return remainder;
}
