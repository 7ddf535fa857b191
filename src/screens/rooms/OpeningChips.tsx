import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useStackNavigation } from '../../components/useStackNavigation';
import { listOpeningTypes, type OpeningKind } from '../../domain/openingEdits';
import { findRecord } from '../../domain/records';
import type { Surface } from '../../domain/room';
import type { SurfacePath } from '../../domain/roomEdits';
import { useServices, useUnitSystem } from '../../store/AppContext';
import { useProject, useProjectActions } from '../../store/OpenProjectContext';
import {
  addPresetOpening,
  getOpeningKinds,
  getPresetKey,
  getSizeKey,
  type OpeningPreset,
} from '../../templates/openingPresets';
import { describeOpeningSize } from './surfaceText';
import { useOpeningPresets } from './useOpeningPresets';

interface OpeningChipsProps {
  path: SurfacePath;
  surface: Surface;
}

const kindSuffixes: Record<OpeningKind, string> = { window: '', skylight: '', door: ' door' };

/** Recent sizes, each of which adds one opening, and the way to a new size. */
export function OpeningChips({ path, surface }: OpeningChipsProps): ReactElement {
  const navigation = useStackNavigation();
  const { createId } = useServices();
  const unitSystem = useUnitSystem();
  const { editProject } = useProjectActions();
  const project = useProject((current) => current);
  const kinds = getOpeningKinds(project, surface);
  const presets = useOpeningPresets(path.roomId, kinds);
  const [refusal, setRefusal] = useState<{ surface: Surface; message: string }>();

  function addOpening(preset: OpeningPreset): void {
    const message = editProject((current) => addPresetOpening(current, path, preset, createId));
    setRefusal(message === undefined ? undefined : { surface, message });
  }

  /** Names the type only where two chips would otherwise read the same. */
  function describeType(preset: OpeningPreset): string {
    const isAmbiguous = presets.some(
      (other) =>
        other !== preset && other.kind === preset.kind && getSizeKey(other) === getSizeKey(preset),
    );
    const type = isAmbiguous ? findRecord(listOpeningTypes(project), preset.typeId) : undefined;
    return type ? `, ${type.name}` : '';
  }

  return (
    <Column gap="sm">
      {presets.length > 0 && <AppText variant="label">{`Add a ${kinds.join(' or ')}`}</AppText>}
      <Row wraps>
        {presets.map((preset) => {
          const size = describeOpeningSize(preset, unitSystem);
          const typeName = describeType(preset);
          return (
            <Chip
              key={getPresetKey(preset)}
              label={`${size}${kindSuffixes[preset.kind]}${typeName}`}
              spokenLabel={`Add ${size} ${preset.kind}${typeName}`}
              onPress={() => addOpening(preset)}
            />
          );
        })}
        <Chip
          icon="plus"
          label={presets.length > 0 ? 'Other opening' : 'Add opening'}
          onPress={() =>
            navigation.push('Opening', { ...path, openingId: createId(), isNew: true })
          }
        />
      </Row>
      {refusal?.surface === surface && <Notice tone="danger" message={refusal.message} />}
    </Column>
  );
}
