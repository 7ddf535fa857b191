import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { SwitchField } from '../../components/fields/SwitchField';
import { Grid } from '../../components/Grid';
import { useStackNavigation } from '../../components/useStackNavigation';
import { updateSizingPlan } from '../../domain/sizingEdits';
import { useProjectActions } from '../../store/OpenProjectContext';

interface OptionActionsProps {
  optionId: string;
  isChosen: boolean;
  /** Aligns the two controls with the two columns of gauges above them. */
  isWide: boolean;
}

export function OptionActions({ optionId, isChosen, isWide }: OptionActionsProps): ReactElement {
  const navigation = useStackNavigation();
  const { editProject } = useProjectActions();
  return (
    <Grid minItemWidth={240} gap={isWide ? 'xl' : 'md'}>
      <SwitchField
        label="Chosen for the report"
        value={isChosen}
        onChange={(isOn) =>
          editProject((project) =>
            updateSizingPlan(project, { chosenOptionId: isOn ? optionId : undefined }),
          )
        }
      />
      <Button
        label="Edit capacities"
        icon="pencil"
        onPress={() => navigation.navigate('SizingOption', { optionId })}
      />
    </Grid>
  );
}
