import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { ScrollPage } from '../../components/ScrollPage';
import { DraftQuestions } from '../results/DraftQuestions';

interface SizingDraftProps {
  isComplete: boolean;
  onContinue: () => void;
}

export function SizingDraft({ isComplete, onContinue }: SizingDraftProps): ReactElement {
  return (
    <ScrollPage isForm>
      <Column gap="xs">
        <AppText variant="title" role="heading">
          Before sizing the equipment
        </AppText>
        <AppText color="secondaryText">
          Equipment chosen from draft loads could be the wrong size, so these answers come first.
        </AppText>
      </Column>
      <DraftQuestions />
      <Button
        label="Size the equipment"
        variant="primary"
        isDisabled={!isComplete}
        onPress={onContinue}
      />
    </ScrollPage>
  );
}
