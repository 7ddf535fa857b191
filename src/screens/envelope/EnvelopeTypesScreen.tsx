import type { ReactElement } from 'react';

import { useStackNavigation } from '../../components/useStackNavigation';
import { envelopeCategoryLabels } from '../../domain/envelopeLabels';
import { envelopeCategories } from '../../domain/envelopeType';
import { useProject } from '../../store/OpenProjectContext';
import { surfaceIcons } from '../rooms/roomIcons';
import { TypeListPage } from './TypeListPage';

export function EnvelopeTypesScreen(): ReactElement {
  const navigation = useStackNavigation();
  const types = useProject((project) => project.envelopeTypes);
  return (
    <TypeListPage
      subject="Envelope"
      groups={envelopeCategories.map((category) => ({
        title: `${envelopeCategoryLabels[category]}s`,
        icon: surfaceIcons[category],
        types: types.filter((type) => type.category === category),
      }))}
      emptyState={{
        drawing: 'wall',
        message: 'Describe each wall, ceiling, floor and door once, then use it in any room.',
      }}
      openEditor={(parameters) => navigation.navigate('EnvelopeType', parameters)}
    />
  );
}
