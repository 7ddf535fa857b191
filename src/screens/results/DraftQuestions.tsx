import { useState, type ReactElement } from 'react';

import { Column } from '../../components/Column';
import { useLiveResult } from '../../store/OpenProjectContext';
import { AirLeakageFields } from '../systems/AirLeakageFields';
import { ApplianceFields } from '../systems/ApplianceFields';
import { DuctFields } from '../systems/DuctFields';
import { EnvelopePartQuestion } from './EnvelopePartQuestion';
import { OptionalLoadQuestion } from './OptionalLoadQuestion';
import { QuestionCard } from './QuestionCard';
import { getQuestionId, questionIds, type QuestionId } from './questions';

const systemQuestions = {
  airLeakage: {
    title: 'Air leakage',
    prompt: 'Outside air that leaks in adds to both heating and cooling.',
    Fields: AirLeakageFields,
  },
  ducts: {
    title: 'Ducts',
    prompt: 'Ducts in an attic or crawlspace can be a large part of the load.',
    Fields: DuctFields,
  },
  appliances: {
    title: 'Appliances',
    prompt: 'They add to the cooling load only.',
    Fields: ApplianceFields,
  },
};

/**
 * A card for each reason that the open project is a draft. A question stays until this component
 * unmounts, because the first keystroke of an answer can already resolve its reason. Render it
 * inside a `ScrollPage`.
 */
export function DraftQuestions(): ReactElement | null {
  const result = useLiveResult();
  const [askedIds, setAskedIds] = useState<readonly QuestionId[]>([]);
  if (result.status !== 'calculated') return null;

  const openIds = result.draftReasons.map(getQuestionId);
  const relevantIds: QuestionId[] = [
    ...askedIds,
    ...openIds,
    ...result.project.absentEnvelopeParts,
  ];
  const shownIds = questionIds.filter((id) => relevantIds.includes(id));
  if (shownIds.length > askedIds.length) setAskedIds(shownIds);

  return (
    <Column gap="md">
      {shownIds.map((id) => {
        const isOpen = openIds.includes(id);
        if (id === 'altitude' || id === 'glassPeak') {
          return <OptionalLoadQuestion key={id} option={id} {...{ result, isOpen }} />;
        }
        if (id === 'walls' || id === 'ceilingOrRoof' || id === 'floor') {
          return <EnvelopePartQuestion key={id} part={id} isOpen={isOpen} />;
        }
        const { Fields, ...text } = systemQuestions[id];
        return (
          <QuestionCard key={id} {...text} status={isOpen ? 'open' : 'answered'}>
            <Fields />
          </QuestionCard>
        );
      })}
    </Column>
  );
}
