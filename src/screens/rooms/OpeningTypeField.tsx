import type { ReactElement } from 'react';

import type { Editor } from '../../components/fields/editor';
import { useStackNavigation } from '../../components/useStackNavigation';
import { setOpeningType, type OpeningKind, type OpeningType } from '../../domain/openingEdits';
import { findRecord } from '../../domain/records';
import type { Opening } from '../../domain/room';
import { useUnitSystem } from '../../store/AppContext';
import { formatThermalFigures } from '../envelope/typeText';
import { openingIcons } from './roomIcons';
import { openingKindLabels } from './surfaceText';
import { TypeField } from './TypeField';

const kinds: OpeningKind[] = ['window', 'door', 'skylight'];

interface OpeningTypeFieldProps {
  editor: Editor<Partial<Opening>>;
  types: readonly OpeningType[];
}

export function OpeningTypeField({ editor, types }: OpeningTypeFieldProps): ReactElement {
  const navigation = useStackNavigation();
  const unitSystem = useUnitSystem();

  function openTypeEditor(typeId: string, kind: OpeningKind): void {
    if (kind === 'door') navigation.push('EnvelopeType', { typeId, isNew: true, category: kind });
    else navigation.push('GlazingType', { typeId, isNew: true, kind });
  }

  return (
    <TypeField
      choices={types.map((type) => ({
        ...type,
        detail: [openingKindLabels[type.kind], ...formatThermalFigures(type, unitSystem)].join(
          ' · ',
        ),
        icon: openingIcons[type.kind],
      }))}
      value={editor.value.typeId}
      error={editor.errors?.typeId}
      onChange={(typeId) => {
        const type = findRecord(types, typeId);
        if (type) editor.edit((opening) => setOpeningType(opening, type));
      }}
      newTypeActions={kinds.map((kind) => ({
        label: `New ${kind} type`,
        openEditor: (typeId) => openTypeEditor(typeId, kind),
      }))}
    />
  );
}
