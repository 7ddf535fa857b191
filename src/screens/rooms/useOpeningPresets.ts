import { useState } from 'react';

import type { OpeningKind } from '../../domain/openingEdits';
import { useUnitSystem } from '../../store/AppContext';
import { useProject } from '../../store/OpenProjectContext';
import {
  listOpeningPresets,
  mergePresets,
  type OpeningPreset,
} from '../../templates/openingPresets';

/** Keeps the order from the first render, so that a chip does not move between two taps. */
export function useOpeningPresets(roomId: string, kinds: readonly OpeningKind[]): OpeningPreset[] {
  const unitSystem = useUnitSystem();
  const project = useProject((current) => current);
  const currentPresets = listOpeningPresets(project, roomId, kinds, unitSystem);
  const [initialPresets] = useState(currentPresets);
  return mergePresets(project, initialPresets, currentPresets);
}
