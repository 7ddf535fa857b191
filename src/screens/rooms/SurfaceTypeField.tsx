import type { ReactElement } from 'react';

import { useStackNavigation } from '../../components/useStackNavigation';
import { envelopeCategoryLabels } from '../../domain/envelopeLabels';
import type { EnvelopeCategory, EnvelopeType } from '../../domain/envelopeType';
import { findRecord } from '../../domain/records';
import type { LayoutPart } from '../../domain/roomLayout';
import { useUnitSystem } from '../../store/AppContext';
import { useProject } from '../../store/OpenProjectContext';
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

function getCategories(layoutPart: LayoutPart | undefined): EnvelopeCategory[] {
  if (layoutPart === undefined) return ['wall', 'ceiling', 'roof', 'floor'];
  if (layoutPart === 'above') return ['ceiling', 'roof'];
  return layoutPart === 'below' ? ['floor'] : ['wall'];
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
  const categories = getCategories(layoutPart);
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
