import type { ReactElement } from 'react';

import type { CalculatedProject } from '../../calculation/calculateProject';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { improvementLabels } from '../../domain/sizingLabels';
import { BeforeAfterCard } from './BeforeAfterCard';
import { ImprovementCard } from './ImprovementCard';
import { SideBySide } from './SideBySide';
import { useImprovements } from './useImprovements';

/** Recalculates the house several times, so it is mounted only while it is in view. */
export function ImprovementsTab({ result }: { result: CalculatedProject }): ReactElement {
  const { offered, unavailable, improvedLoads } = useImprovements(result);
  return (
    <ScrollPage>
      {offered.length === 0 ? (
        <Notice
          tone="success"
          title="Nothing to improve"
          message="None of the usual improvements would lower this home’s loads."
        />
      ) : (
        <SideBySide
          main={offered.map((improvement) => (
            <ImprovementCard
              key={improvement.kind}
              improvement={improvement}
              surveyedLoads={result.loads}
            />
          ))}
          side={
            <BeforeAfterCard
              surveyedLoads={result.loads}
              improvedLoads={improvedLoads}
              selectedCount={offered.filter((improvement) => improvement.isSelected).length}
            />
          }
        />
      )}
      {unavailable.length > 0 && (
        <Section title="Would not help here">
          <RowGroup>
            {unavailable.map(({ kind, reason }) => (
              <ListRow key={kind} title={improvementLabels[kind]} subtitle={reason} />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollPage>
  );
}
