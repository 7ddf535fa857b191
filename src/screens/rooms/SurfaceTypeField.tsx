import type { ReactElement } from 'react';

import { useStackNavigation } from '../../components/useStackNavigation';
import { envelopeCategoryLabels } from '../../domain/envelopeLabels';
import type { EnvelopeType } from '../../domain/envelopeType';
import { categoriesByEnvelopePart } from '../../domain/project';
import { findRecord } from '../../domain/records';
import type { LayoutPart } from '../../domain/roomLayout';
import { useUnitSystem } from '../../store/AppContext';
import { useProject } from '../../store/OpenProjectContext';
import { getEnvelopePart } from '../../templates/layoutSurfaces';
import { formatThermalFigures } from '../envelope/typeText';
import { surfaceIcons } from './roomIcons';
import { TypeField } from './TypeField';

interface SurfaceTypeFieldProps {
  value: string | undefined;
  /** Limits the choices to the types that fit this part of the diagram. */
  layoutPart: LayoutPart | undefined;
  error?: string;
  onChange: (type: EnvelopeType) => void;
}

export function SurfaceTypeField({
  value,
  layoutPart,
  error,
  onChange,
}: SurfaceTypeFieldProps): ReactElement {
  const navigation = useStackNavigation();
  const unitSystem = useUnitSystem();
  const types = useProject((project) => project.envelopeTypes);
  const categories = layoutPart
    ? categoriesByEnvelopePart[getEnvelopePart(layoutPart)]
    : Object.values(categoriesByEnvelopePart).flat();
  const choices = categories.flatMap((category) =>
    types
      .filter((type) => type.category === category)
      .map((type) => ({
        ...type,
        detail: [envelopeCategoryLabels[category], ...formatThermalFigures(type, unitSystem)].join(
          ' · ',
        ),
        icon: surfaceIcons[category],
      })),
  );
  return (
    <TypeField
      {...{ choices, value, error }}
      onChange={(typeId) => {
        const type = findRecord(types, typeId);
        if (type) onChange(type);
      }}
      newTypeActions={categories.map((category) => ({
        label: `New ${category} type`,
        openEditor: (typeId) => navigation.push('EnvelopeType', { typeId, isNew: true, category }),
      }))}
    />
  );
}
