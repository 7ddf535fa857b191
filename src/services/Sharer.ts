export interface OutgoingFile {
  /** From `FileStore.getUri` or `DatabaseFile.getUris`. The recipient sees its last segment. */
  uri: string;
  mimeType: string;
}

/** The pressed control's rectangle from `measureInWindow`. The iPad popover points at it. */
export interface ShareAnchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ShareOptions {
  /** The Android chooser's title and, for text, the subject of a mail. */
  title: string;
  anchor?: ShareAnchor;
}

/** The system share sheet. The platforms resolve alike on success and on cancel. */
export interface Sharer {
  shareFile(file: OutgoingFile, options: ShareOptions): Promise<void>;
  shareText(text: string, options: Pick<ShareOptions, 'title'>): Promise<void>;
}
