import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useServices } from '../../store/AppContext';

export function AboutSection(): ReactElement {
  const navigation = useStackNavigation();
  const { appVersion } = useServices();
  return (
    <Section title="About">
      <RowGroup>
        <ListRow
          icon="calculator-variant"
          title="Method and limits"
          onPress={() => navigation.navigate('Method')}
        />
        <ListRow
          icon="book-open-variant"
          title="Data credits"
          onPress={() => navigation.navigate('Credits')}
        />
        <ListRow
          icon="information"
          title="Version"
          trailing={<AppText color="secondaryText">{appVersion}</AppText>}
        />
      </RowGroup>
    </Section>
  );
}
