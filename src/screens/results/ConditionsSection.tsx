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
  createKeyConditionRows,
} from '../../reports/designConditionRows';
import { useUnitSystem } from '../../store/AppContext';
import { ConditionValueRow } from './ConditionValueRow';

export function ConditionsSection({ result }: { result: CalculatedProject }): ReactElement {
  const navigation = useStackNavigation();
  const unitSystem = useUnitSystem();
  const keyRows = createKeyConditionRows(result, unitSystem);
  const detailRows = [
    ...createDesignConditionRows(result, unitSystem),
    ...createHouseFigureRows(result, unitSystem),
  ].filter((row) => !keyRows.some((keyRow) => keyRow.label === row.label));
  return (
    <Section title="Design conditions">
      <RowGroup>
        {keyRows.map((row) => (
          <ConditionValueRow key={row.label} {...row} />
        ))}
        <ListRow title="Change in Setup" onPress={() => navigation.navigate('Setup')} />
      </RowGroup>
      <Disclosure subject="site, air, people and ducts">
        <RowGroup>
          {detailRows.map((row) => (
            <ConditionValueRow key={row.label} {...row} />
          ))}
        </RowGroup>
      </Disclosure>
    </Section>
  );
}
