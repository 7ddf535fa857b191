import type { ReactElement } from 'react';

import type { CalculatedProject } from '../../calculation/calculateProject';
import { Disclosure } from '../../components/Disclosure';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useStackNavigation } from '../../components/useStackNavigation';
import {
  createDesignConditionRows,
  createHouseFigureRows,
} from '../../reports/designConditionRows';
import { useUnitSystem } from '../../store/AppContext';
import { ConditionValueRow } from './ConditionValueRow';

export function ConditionsSection({ result }: { result: CalculatedProject }): ReactElement {
  const navigation = useStackNavigation();
  const unitSystem = useUnitSystem();
  return (
    <Section title="Design conditions">
      <RowGroup>
        {createDesignConditionRows(result, unitSystem).map((row) => (
          <ConditionValueRow key={row.label} {...row} />
        ))}
        <ListRow title="Change in Setup" onPress={() => navigation.navigate('Setup')} />
      </RowGroup>
      <Disclosure subject="air, people and ducts">
        <RowGroup>
          {createHouseFigureRows(result, unitSystem).map((row) => (
            <ConditionValueRow key={row.label} {...row} />
          ))}
        </RowGroup>
      </Disclosure>
    </Section>
  );
}
