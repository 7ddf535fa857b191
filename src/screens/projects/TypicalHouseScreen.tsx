import type { ReactElement } from 'react';

import { findCity } from '../../catalog/cities';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useServices } from '../../store/AppContext';
import { useProject } from '../../store/OpenProjectContext';
import {
  applyTypicalHouse,
  getInitialAnswers,
  typicalHouseAnswersSchema,
} from '../../templates/typicalHouse';
import { EditorPage } from '../workspace/EditorPage';
import { useRecordEditor } from '../workspace/useRecordEditor';
import { TypicalHouseFields } from './TypicalHouseFields';

/** Applies a typical house to the open project, as one edit that waits for Save. */
export function TypicalHouseScreen(): ReactElement {
  const { createId } = useServices();
  const project = useProject((current) => current);
  const editor = useRecordEditor({
    schema: typicalHouseAnswersSchema,
    isNew: true,
    createDraft: () => getInitialAnswers(project),
    select: () => undefined,
    apply: (current, answers) => applyTypicalHouse(current, answers, createId),
  });
  // Undo in the split view's header can remove the city, which closes the page.
  const isMissing = findCity(project.cityId) === undefined;
  return (
    <EditorPage title="Typical house" editor={{ ...editor, isMissing }}>
      <Card>
        <AppText variant="bodySmall" color="secondaryText">
          Saving fills in what is missing and updates what is still assumed. Anything you entered or
          confirmed is kept.
        </AppText>
        <TypicalHouseFields editor={editor} project={project} />
      </Card>
    </EditorPage>
  );
}
