import { useDeferredValue, type ReactElement } from 'react';

import type { CalculatedProject } from '../../calculation/calculateProject';
import type { CheckTarget } from '../../calculation/checks/inputCheck';
import { describeDraftReason } from '../../calculation/draftReasonText';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { Grid } from '../../components/Grid';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { ScrollPage } from '../../components/ScrollPage';
import { useStackNavigation } from '../../components/useStackNavigation';
import { METHOD_STATEMENT } from '../../reports/methodNotes';
import { useUnitSystem } from '../../store/AppContext';
import { AnswersSection } from './AnswersSection';
import { AssumptionsSection } from './AssumptionsSection';
import { ChecksumTiles } from './ChecksumTiles';
import { ConditionsSection } from './ConditionsSection';
import { InputChecksSection } from './InputChecksSection';
import { TotalsSection } from './TotalsSection';

const MIN_COLUMN_WIDTH = 350;

interface SummaryTabProps {
  result: CalculatedProject;
  onShowBreakdown: () => void;
}

export function SummaryTab({ result, onShowBreakdown }: SummaryTabProps): ReactElement {
  const navigation = useStackNavigation();
  const unitSystem = useUnitSystem();
  // `AnswersSection` calculates the house again for the effect of altitude, so it paints second.
  const showsAnswers = useDeferredValue(true, false);
  const draftTitles = result.draftReasons.map(
    (reason) => describeDraftReason(reason, unitSystem).title,
  );

  function openTarget(target: CheckTarget): void {
    switch (target.kind) {
      case 'room':
        return navigation.navigate('Room', { roomId: target.roomId });
      case 'surface':
        return navigation.navigate('Surface', {
          roomId: target.roomId,
          surfaceId: target.surfaceId,
        });
      case 'opening':
        return navigation.navigate('Opening', {
          roomId: target.roomId,
          surfaceId: target.surfaceId,
          openingId: target.openingId,
        });
      case 'inputGroup':
        return navigation.navigate('InputReview', { group: target.group });
      case 'envelopeType':
        return navigation.navigate('EnvelopeType', { typeId: target.typeId });
      case 'glazingType':
        return navigation.navigate('GlazingType', { typeId: target.typeId });
      case 'section':
        if (target.section === 'breakdown') return onShowBreakdown();
        return navigation.navigate('Rooms');
    }
  }

  return (
    <ScrollPage>
      {draftTitles.length > 0 && (
        <Notice tone="warning" title="These loads are a draft" message={draftTitles.join(' · ')}>
          <Chip label="Finish the draft" onPress={() => navigation.navigate('Draft')} />
        </Notice>
      )}
      <ChecksumTiles loads={result.loads} />
      <Grid minItemWidth={MIN_COLUMN_WIDTH} gap="xl">
        <Column gap="xl">
          <InputChecksSection result={result} onReview={openTarget} />
          <AssumptionsSection project={result.project} />
          <TotalsSection loads={result.loads} />
          {showsAnswers && <AnswersSection result={result} />}
        </Column>
        <Column gap="xl">
          <ConditionsSection result={result} />
          <RowGroup>
            <ListRow
              title="Method and limits"
              subtitle={METHOD_STATEMENT}
              icon="book-open-variant"
              onPress={() => navigation.navigate('Method')}
            />
          </RowGroup>
        </Column>
      </Grid>
    </ScrollPage>
  );
}
