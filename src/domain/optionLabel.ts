/** A choice in a technician's words, with one line of help. */
export interface OptionLabel {
  label: string;
  help: string;
}
