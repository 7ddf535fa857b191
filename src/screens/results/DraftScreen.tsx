import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useIsTyping } from '../../components/keypad/useIsTyping';
import { Notice } from '../../components/Notice';
import { PageFooter } from '../../components/PageFooter';
import { ScrollPage } from '../../components/ScrollPage';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useLiveResult } from '../../store/OpenProjectContext';
import { formatCount } from '../../units/formatCount';
import { WorkspacePage } from '../workspace/WorkspacePage';
import { DraftQuestions } from './DraftQuestions';
import { NoResultState } from './NoResultState';
import { getQuestionId } from './questions';

const TITLE = 'Finish the draft';

export function DraftScreen(): ReactElement {
  const navigation = useStackNavigation();
  const result = useLiveResult();
  const isTyping = useIsTyping();
  if (result.status !== 'calculated') {
    return (
      <WorkspacePage title={TITLE} hasSplitHeading={false}>
        <NoResultState status={result.status} />
      </WorkspacePage>
    );
  }

  const openCount = new Set(result.draftReasons.map(getQuestionId)).size;
  const isComplete = openCount === 0;
  return (
    <WorkspacePage title={TITLE} isForm>
      <ScrollPage isForm>
        <Notice
          tone={isComplete ? 'success' : 'neutral'}
          title={isComplete ? 'All answered' : `${formatCount(openCount, 'question')} left`}
          message={
            isComplete ? 'These loads are no longer a draft.' : 'The totals follow as you answer.'
          }
        />
        <DraftQuestions />
      </ScrollPage>
      {!isTyping && (
        <PageFooter>
          <Button
            label={isComplete ? 'Done' : 'Finish later'}
            icon={isComplete ? 'check' : undefined}
            variant={isComplete ? 'primary' : 'outline'}
            onPress={navigation.goBack}
          />
        </PageFooter>
      )}
    </WorkspacePage>
  );
}
