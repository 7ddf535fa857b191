export interface Haptics {
  /** A light tap. Never blocks or throws. */
  playImpact(): void;
}
