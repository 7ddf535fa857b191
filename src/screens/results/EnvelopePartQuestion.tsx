import type { ReactElement } from 'react';

import { absentPartLabels } from '../../calculation/draftReasonText';
import { Button } from '../../components/Button';
import { SwitchField } from '../../components/fields/SwitchField';
import { useStackNavigation } from '../../components/useStackNavigation';
import { setPartAbsence } from '../../domain/absentEnvelopeParts';
import type { EnvelopePart } from '../../domain/project';
import { useProject } from '../../store/OpenProjectContext';
import { QuestionCard } from './QuestionCard';
import { useAnswerEdit } from './useAnswerEdit';

const texts: Record<EnvelopePart, { title: string; prompt: string; action: string }> = {
  walls: {
    title: 'Outside walls',
    prompt: 'The loads count only the walls that the rooms have.',
    action: 'Add walls',
  },
  ceilingOrRoof: {
    title: 'Ceiling or roof',
    prompt: 'Rooms on the top floor need one, unless another home is above, as in an apartment.',
    action: 'Add a ceiling or roof',
  },
  floor: {
    title: 'Floor',
    prompt: 'Rooms on the lowest level need a floor or slab, unless another home is below.',
    action: 'Add a floor',
  },
};

interface EnvelopePartQuestionProps {
  part: EnvelopePart;
  isOpen: boolean;
}

export function EnvelopePartQuestion({ part, isOpen }: EnvelopePartQuestionProps): ReactElement {
  const navigation = useStackNavigation();
  const applyEdit = useAnswerEdit();
  const isAbsent = useProject((project) => project.absentEnvelopeParts.includes(part));
  const { title, prompt, action } = texts[part];
  return (
    <QuestionCard {...{ title, prompt }} status={isOpen ? 'open' : 'answered'}>
      {(isOpen || isAbsent) && (
        <SwitchField
          label={absentPartLabels[part]}
          value={isAbsent}
          onChange={(value) => applyEdit((project) => setPartAbsence(project, part, value))}
        />
      )}
      {isOpen && <Button label={action} icon="plus" onPress={() => navigation.navigate('Rooms')} />}
    </QuestionCard>
  );
}
