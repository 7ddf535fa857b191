export type DocumentPickResult =
  /** `uri` is a temporary local copy, for `FileStore.openReader` or `FileStore.moveFile`. */
  { status: 'picked'; uri: string; name: string } | { status: 'cancelled' };

export interface DocumentPicker {
  /** Offers files of every type, because mail and cloud apps do not preserve MIME types. */
  pickDocument(): Promise<DocumentPickResult>;
}
