/** Sends crash reports. No method blocks, throws or shows anything. */
export interface ErrorReporter {
  captureException(error: unknown): void;
  /** Records a screen change. `routeName` never includes route parameters. */
  recordScreen(routeName: string): void;
}
