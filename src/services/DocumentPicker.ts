export type DocumentPickResult =
  /** `uri` is a temporary local copy, for `FileStore.openReader`. */
  { status: 'picked'; uri: string; name: string } | { status: 'cancelled' };

export interface DocumentPicker {
  /** Offers files of every type, because mail and cloud apps do not preserve MIME types. */
  pickDocument(): Promise<DocumentPickResult>;
  /** Deletes the copy that `pickDocument` made. The user's own file stays. */
  deleteCopy(uri: string): Promise<void>;
}
