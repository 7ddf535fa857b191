import { createStore, type StoreApi } from 'zustand';

import { calculateProject, type ProjectResult } from '../calculation/calculateProject';
import type { Project } from '../domain/project';
import { findProjectViolation } from '../domain/projectValidation';
import type { ErrorReporter } from '../services/ErrorReporter';
import {
  commitEdit,
  createHistory,
  getEditBase,
  redoEdit,
  revertTyping,
  undoEdit,
  type EditHistory,
  type TypingId,
} from './editHistory';
import type { AppStores } from './startApp';

export const CALCULATION_DEBOUNCE_MS = 300;
/** Lets a keystroke, or new totals, paint before the write that follows begins. */
const WRITE_DELAY_MS = 80;

export type LiveResult = ProjectResult | { status: 'failed' };

export interface OpenProjectActions {
  /** Applies, saves and recalculates. Returns the user's message if the result is not valid. */
  editProject: (update: (project: Project) => Project, typingId?: TypingId) => string | undefined;
  revertTyping: (typingId: TypingId) => void;
  undo: () => void;
  redo: () => void;
  /** Calculates the current project now, instead of after the debounce, and returns the result. */
  calculateNow: () => LiveResult;
  cancelCalculation: () => void;
}

interface OpenProjectState {
  project: Project;
  history: EditHistory<Project>;
  /** Lags behind `project` by the debounce. */
  result: LiveResult;
  actions: OpenProjectActions;
}

export type OpenProjectStore = StoreApi<OpenProjectState>;

/** Always later than `previousTimestamp`, because cached totals are keyed on the timestamp. */
function createNextTimestamp(previousTimestamp: string): string {
  return new Date(Math.max(Date.now(), Date.parse(previousTimestamp) + 1)).toISOString();
}

export function createOpenProjectStore(
  initialProject: Project,
  { projectSaver, preferencesStore }: Pick<AppStores, 'projectSaver' | 'preferencesStore'>,
  errorReporter: ErrorReporter,
): OpenProjectStore {
  let calculationTimer: ReturnType<typeof setTimeout> | undefined;

  function calculate(project: Project): LiveResult {
    try {
      const result = calculateProject(project, preferencesStore.getState().settings.supplyDeltaF);
      setTimeout(() => {
        projectSaver.cacheTotals(project, result).catch(errorReporter.captureException);
      }, WRITE_DELAY_MS);
      return result;
    } catch (error) {
      errorReporter.captureException(error);
      return { status: 'failed' };
    }
  }

  return createStore<OpenProjectState>((set, get) => {
    function calculateNow(): LiveResult {
      clearTimeout(calculationTimer);
      const { project, result: lastResult } = get();
      if (lastResult.status === 'calculated' && lastResult.project === project) return lastResult;
      const result = calculate(project);
      set({ result });
      return result;
    }

    function publish(history: EditHistory<Project>): void {
      const { project: previous, history: previousHistory } = get();
      if (history === previousHistory) return;
      const project = { ...history.present, updatedAt: createNextTimestamp(previous.updatedAt) };
      set({ project, history });
      projectSaver.queueSave(project, previous, history.typingId ? WRITE_DELAY_MS : 0);
      clearTimeout(calculationTimer);
      calculationTimer = setTimeout(calculateNow, CALCULATION_DEBOUNCE_MS);
    }

    return {
      project: initialProject,
      history: createHistory(initialProject),
      result: calculate(initialProject),
      actions: {
        editProject: (update, typingId) => {
          const { history } = get();
          const base = getEditBase(history, typingId);
          const next = update(base);
          const violation = findProjectViolation(next, base);
          if (violation === undefined) publish(commitEdit(history, next, typingId));
          return violation;
        },
        revertTyping: (typingId) => publish(revertTyping(get().history, typingId)),
        undo: () => publish(undoEdit(get().history)),
        redo: () => publish(redoEdit(get().history)),
        calculateNow,
        cancelCalculation: () => clearTimeout(calculationTimer),
      },
    };
  });
}
