import type { DueState } from '../domain/serviceStatus';
import type { Tone } from '../theme/colors';

/** Shared by the screens and the PDF. */
export const dueStateTones: Record<DueState, Tone> = {
  overdue: 'danger',
  dueSoon: 'warning',
  scheduled: 'success',
};
