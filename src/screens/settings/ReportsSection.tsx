import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useCompany } from '../../store/AppContext';

export function ReportsSection(): ReactElement {
  const navigation = useStackNavigation();
  const company = useCompany();
  return (
    <Section title="Reports">
      <RowGroup>
        <ListRow
          icon="domain"
          title="Company profile"
          subtitle={company.name || 'Add your name and logo'}
          onPress={() => navigation.navigate('Company')}
        />
      </RowGroup>
    </Section>
  );
}
