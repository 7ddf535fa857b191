import { format } from 'date-fns/format';

const MAX_SUBJECT_LENGTH = 40;

/** Path separators, characters that Windows or a URI reserves, and invisible formatting. */
const UNSAFE_CHARACTERS =
  /[\u0000-\u001f\u007f-\u009f/\\:*?"<>|#%\u200b-\u200f\u2028-\u202e\u2066-\u2069\ufeff]/g;
/** A leading dot hides a file, and the other signs start an option or a formula. */
const UNSAFE_PREFIX = /^[\s.=+@~-]+/;
const TIMESTAMP_SUFFIX = /(\d{4})-(\d{2})-(\d{2}) (\d{2})(\d{2})\.\w+$/;

/** Keeps letters of every script. At 4 bytes a character, the result fits a 255-byte name. */
function sanitizeSubject(subject: string): string {
  const text = subject.replace(UNSAFE_CHARACTERS, ' ').replace(UNSAFE_PREFIX, '');
  return Array.from(text.replace(/[\s.]{2,}|\s/g, ' '))
    .slice(0, MAX_SUBJECT_LENGTH)
    .join('')
    .trim();
}

/**
 * Returns a name such as "14 Alder Street - Load report 2027-01-10 1432.pdf". `subject` is any
 * user text, and `suffix` is trusted: "Load report". The local time keeps a later export from
 * replacing a file that a mail draft still refers to, and tells the file's age.
 */
export function createExportFileName(
  subject: string,
  suffix: string,
  extension: string,
  date: Date,
): string {
  const title = [sanitizeSubject(subject), suffix].filter(Boolean).join(' - ');
  return `${title} ${format(date, 'yyyy-MM-dd HHmm')}.${extension}`;
}

/** Returns the time in a name from `createExportFileName`, or undefined for any other name. */
export function parseExportTime(fileName: string): Date | undefined {
  const [match, year, month, day, hour, minute] = TIMESTAMP_SUFFIX.exec(fileName) ?? [];
  return match ? new Date(`${year}-${month}-${day}T${hour}:${minute}`) : undefined;
}
