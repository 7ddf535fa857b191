import type { ReactElement } from 'react';

import type { IconName } from '../../components/Icon';
import { useStackNavigation } from '../../components/useStackNavigation';
import { envelopeCategoryLabels } from '../../domain/envelopeLabels';
import { envelopeCategories, type EnvelopeCategory } from '../../domain/envelopeType';
import { useProject } from '../../store/OpenProjectContext';
import { TypeListPage } from './TypeListPage';

const categoryIcons: Record<EnvelopeCategory, IconName> = {
  wall: 'wall',
  roof: 'home-roof',
  ceiling: 'home-roof',
  floor: 'floor-plan',
  door: 'door',
};

export function EnvelopeTypesScreen(): ReactElement {
  const navigation = useStackNavigation();
  const types = useProject((project) => project.envelopeTypes);
  return (
    <TypeListPage
      subject="Envelope"
      groups={envelopeCategories.map((category) => ({
        title: `${envelopeCategoryLabels[category]}s`,
        icon: categoryIcons[category],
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
