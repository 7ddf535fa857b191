/**
 * Totals cached for project cards are keyed on this number. Increase it with any change to a
 * formula, table or weather station that can change a result.
 */
export const METHOD_VERSION = 1;
