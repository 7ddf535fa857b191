import { useState, type ReactElement } from 'react';

import { useLiveResult } from '../../store/OpenProjectContext';
import { NoResultState } from '../results/NoResultState';
import { WorkspacePage } from '../workspace/WorkspacePage';
import { SizingDraft } from './SizingDraft';
import { SizingTabs } from './SizingTabs';

export function SizingScreen(): ReactElement {
  const result = useLiveResult();
  const isDraft = result.status === 'calculated' && result.draftReasons.length > 0;
  // The questions stay until the user continues, because a half-typed answer already ends the draft.
  const [isAnswering, setIsAnswering] = useState(isDraft);
  if (isDraft && !isAnswering) setIsAnswering(true);

  function renderContent(): ReactElement {
    if (result.status !== 'calculated') return <NoResultState status={result.status} />;
    if (!isAnswering) return <SizingTabs result={result} />;
    return <SizingDraft isComplete={!isDraft} onContinue={() => setIsAnswering(false)} />;
  }

  return (
    <WorkspacePage title="Equipment sizing" hasSplitHeading={false}>
      {renderContent()}
    </WorkspacePage>
  );
}
