import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useStackNavigation } from '../../components/useStackNavigation';
import type { Project } from '../../domain/project';
import { createAssumptionRows, type AssumptionRow } from '../../reports/assumptionRows';
import type { SectionRoute } from '../workspace/sections';

const routes = {
  envelopeTypes: 'EnvelopeTypes',
  windowTypes: 'WindowTypes',
  skylightTypes: 'SkylightTypes',
  surfaces: 'Rooms',
  systems: 'Systems',
} as const satisfies Record<AssumptionRow['id'], SectionRoute>;

export function AssumptionsSection({ project }: { project: Project }): ReactElement | null {
  const navigation = useStackNavigation();
  const rows = createAssumptionRows(project);
  if (rows.length === 0) return null;
  return (
    <Section title="Confirm on site">
      <RowGroup>
        {rows.map(({ id, label, value }) => (
          <ListRow
            key={id}
            title={label}
            subtitle={value}
            badge={<Badge label="Assumed" tone="warning" />}
            onPress={() => navigation.navigate(routes[id])}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
