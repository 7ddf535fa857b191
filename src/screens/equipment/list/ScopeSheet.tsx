import { useState, type ReactElement } from 'react';

import { Sheet } from '../../../components/Sheet';
import { normalizeSearchText } from '../../../domain/searchText';
import type { Storage } from '../../../storage/openStorage';
import { useStorageQuery } from '../../../store/useStorageQuery';
import { SearchableChoices, type SearchableChoice } from '../SearchableChoices';
import type { EquipmentScope } from './listFilter';

interface ScopeSheetProps {
  selectedScope: EquipmentScope | undefined;
  onSelect: (scope: EquipmentScope | undefined) => void;
  onDismiss: () => void;
}

async function listScopes({ equipment }: Storage): Promise<EquipmentScope[]> {
  const projects = await equipment.listLinkedProjects();
  const sites = await equipment.listSites();
  return [
    ...projects.map(({ id, name }) => ({ label: name, projectId: id })),
    ...sites.map((site) => ({ label: site, site })),
  ];
}

function getScopeKey(scope: EquipmentScope | undefined): string {
  return `${scope?.projectId}/${scope?.site}`;
}

/** Picks one of the projects and sites that have equipment. */
export function ScopeSheet({ selectedScope, onSelect, onDismiss }: ScopeSheetProps): ReactElement {
  const scopes = useStorageQuery('equipment', listScopes);
  const [search, setSearch] = useState('');

  function createChoice(scope: EquipmentScope | undefined): SearchableChoice {
    const kind = scope?.projectId
      ? ({ subtitle: 'Project', icon: 'home-city' } as const)
      : ({ subtitle: 'Site', icon: 'map-marker' } as const);
    return {
      ...(scope ? { title: scope.label, ...kind } : { title: 'Everywhere', icon: 'earth' }),
      key: getScopeKey(scope),
      isSelected: getScopeKey(scope) === getScopeKey(selectedScope),
      onPress: () => {
        onDismiss();
        onSelect(scope);
      },
    };
  }

  const allScopes = scopes.data ?? [];
  const searchText = normalizeSearchText(search);
  const matches =
    searchText === ''
      ? [undefined, ...allScopes]
      : allScopes.filter(({ label }) => normalizeSearchText(label).includes(searchText));
  return (
    <Sheet title="Project or site" onDismiss={onDismiss} fillsHeight>
      <SearchableChoices
        searchLabel="Search projects and sites"
        query={scopes}
        choices={matches.map(createChoice)}
        onSearch={setSearch}
      />
    </Sheet>
  );
}
