import type { ReactElement } from 'react';

import { useStackNavigation } from '../../components/useStackNavigation';
import { glazingKindLabels } from '../../domain/glazingLabels';
import type { GlazingKind } from '../../domain/glazingType';
import { useProject } from '../../store/OpenProjectContext';
import { formatCount } from '../../units/formatCount';
import { openingIcons } from '../rooms/roomIcons';
import { TypeListPage } from './TypeListPage';

const emptyMessages: Record<GlazingKind, string> = {
  window: 'Describe each window or glass door once, with its shading, then use it in any room.',
  skylight:
    'If the house has skylights, describe each kind once, then add it to a ceiling or roof.',
};

export function GlazingTypesPage({ kind }: { kind: GlazingKind }): ReactElement {
  const navigation = useStackNavigation();
  const types = useProject((project) => project.glazingTypes).filter((type) => type.kind === kind);
  const subject = glazingKindLabels[kind];
  return (
    <TypeListPage
      subject={subject}
      groups={[{ title: formatCount(types.length, 'type'), icon: openingIcons[kind], types }]}
      emptyState={{ drawing: kind, message: emptyMessages[kind] }}
      openEditor={(parameters) => navigation.navigate('GlazingType', { ...parameters, kind })}
    />
  );
}
