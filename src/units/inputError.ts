export interface InvalidInput {
  isValid: false;
  /** Shown to the user. */
  message: string;
  /** Replacement texts for the whole field. */
  suggestions: string[];
}

interface Correction {
  /** The part of the text that could not be read. */
  fragment: string;
  replacements: string[];
}

/** Thrown inside the parsers and converted by `toInvalidInput`. Its message is shown to the user. */
export class InputError extends Error {
  readonly correction: Correction | undefined;

  constructor(message: string, correction?: Correction) {
    super(message);
    this.correction = correction;
  }
}

/** Converts an `InputError` thrown while parsing `text` to a result. Rethrows any other error. */
export function toInvalidInput(error: unknown, text: string): InvalidInput {
  if (!(error instanceof InputError)) throw error;
  const { message, correction } = error;
  const suggestions = correction?.replacements.map((replacement) =>
    text.replace(correction.fragment, () => replacement),
  );
  return { isValid: false, message, suggestions: suggestions ?? [] };
}
