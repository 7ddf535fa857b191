import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { InputGroup } from '../../calculation/checks/inputCheck';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useFieldGroup } from '../../components/fields/FieldGroup';
import { useIsTyping } from '../../components/keypad/useIsTyping';
import { PageFooter } from '../../components/PageFooter';
import { ScrollPage } from '../../components/ScrollPage';
import { useStackNavigation } from '../../components/useStackNavigation';
import { DesignConditionFields } from '../projects/DesignConditionFields';
import { DuctFields } from '../systems/DuctFields';
import { InternalGainFields } from '../systems/InternalGainFields';
import { useProjectEditor } from '../workspace/useProjectEditor';
import { WorkspacePage } from '../workspace/WorkspacePage';
import { ServedAreaFields } from './ServedAreaFields';

const titles: Record<InputGroup, string> = {
  designConditions: 'Design conditions',
  internalGains: 'People and appliances',
  ducts: 'Ducts',
  ductArea: 'Duct areas',
};

/** The fields that an input check is about, without the rest of their page. */
export function InputReviewScreen({
  route,
}: StaticScreenProps<{ group: InputGroup }>): ReactElement {
  const { group } = route.params;
  const navigation = useStackNavigation();
  const editor = useProjectEditor();
  const fields = useFieldGroup();
  const isTyping = useIsTyping();

  function finishReview(): void {
    if (!fields.focusInvalidField()) navigation.goBack();
  }

  return (
    <WorkspacePage title={titles[group]} isForm>
      <ScrollPage isForm fields={fields}>
        <Card>
          {group === 'designConditions' && <DesignConditionFields editor={editor} />}
          {group === 'internalGains' && <InternalGainFields />}
          {group === 'ducts' && <DuctFields />}
          {group === 'ductArea' && <ServedAreaFields />}
        </Card>
      </ScrollPage>
      {!isTyping && (
        <PageFooter>
          <Button label="Done" variant="navy" onPress={finishReview} />
        </PageFooter>
      )}
    </WorkspacePage>
  );
}
