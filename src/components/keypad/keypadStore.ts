import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '../../store/useRequiredContext';
import type { QuantityKind } from '../../units/quantityKinds';

/** Covers the gap between one field's blur and the next one's focus. */
const CLOSE_DELAY_MS = 50;

interface KeypadTarget {
  fieldId: string;
  label: string;
  kind: QuantityKind;
  reading: string;
  pressKey: (key: string) => void;
  pressNext: () => void;
}

interface KeypadState {
  /** The focused field. The keypad is open while there is one. */
  target?: KeypadTarget;
  attach: (target: KeypadTarget) => void;
  detach: (fieldId: string) => void;
}

export function createKeypadStore(): StoreApi<KeypadState> {
  let closeTimer: ReturnType<typeof setTimeout> | undefined;
  return createStore<KeypadState>((set, get) => ({
    attach: (target) => {
      clearTimeout(closeTimer);
      set({ target });
    },
    detach: (fieldId) => {
      if (get().target?.fieldId !== fieldId) return;
      closeTimer = setTimeout(() => set({ target: undefined }), CLOSE_DELAY_MS);
    },
  }));
}

export const KeypadContext = createContext<StoreApi<KeypadState> | undefined>(undefined);

export function useKeypadStore(): StoreApi<KeypadState> {
  return useRequiredContext(KeypadContext, 'KeypadContext');
}
