import { useMemo, useState, type ReactElement } from 'react';

import { calculateProject } from '../../calculation/calculateProject';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CompassField } from '../../components/fields/CompassField';
import { Grid } from '../../components/Grid';
import { Sheet } from '../../components/Sheet';
import { StatTile } from '../../components/StatTile';
import {
  compassOrientations,
  orientationLabels,
  rotateOrientation,
} from '../../domain/orientation';
import type { Project } from '../../domain/project';
import { getDisplayTotals, type DisplayTotals } from '../../reports/displayTotals';
import { useSettings } from '../../store/AppContext';
import { useLiveResult, useProject, useProjectActions } from '../../store/OpenProjectContext';
import type { Settings } from '../../domain/settings';
import { rotateHouse } from '../../templates/rotateHouse';
import { formatNumber } from '../../units/formatQuantity';

function calculateTotals(project: Project, settings: Settings): DisplayTotals | undefined {
  const result = calculateProject(project, settings.supplyDeltaF);
  if (result.status !== 'calculated') return undefined;
  return getDisplayTotals(result.loads.totals, settings.units);
}

/** Previews a rotation with its cooling load, and applies it as one edit. */
export function RotateHouseSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const settings = useSettings();
  const project = useProject((current) => current);
  const canCalculate = useLiveResult().status === 'calculated';
  const { editProject } = useProjectActions();

  // Without a front direction, the compass follows the side that now faces north.
  const origin = project.frontOrientation ?? 'N';
  const [target, setTarget] = useState(origin);
  const stepCount = compassOrientations.indexOf(target) - compassOrientations.indexOf(origin);

  const before = useMemo(
    () => (canCalculate ? calculateTotals(project, settings) : undefined),
    [canCalculate, project, settings],
  );
  const after = before && calculateTotals(rotateHouse(project, stepCount), settings);

  function applyRotation(): void {
    editProject((current) => rotateHouse(current, stepCount));
    onDismiss();
  }

  return (
    <Sheet
      title="Rotate house"
      subtitle={
        project.frontOrientation && `The front now faces ${orientationLabels[origin].toLowerCase()}`
      }
      onDismiss={onDismiss}
      footer={
        <Button
          label="Rotate"
          variant="primary"
          isDisabled={stepCount === 0}
          onPress={applyRotation}
        />
      }
    >
      <CompassField
        label={project.frontOrientation ? 'Turn the front to face' : 'Turn the north side to face'}
        value={target}
        onChange={setTarget}
      />
      <Grid>
        <Button
          label="45° left"
          icon="rotate-left"
          onPress={() => setTarget(rotateOrientation(target, -1))}
        />
        <Button
          label="45° right"
          icon="rotate-right"
          onPress={() => setTarget(rotateOrientation(target, 1))}
        />
      </Grid>
      {before && after && (
        <Grid>
          <StatTile
            isInset
            label="Cooling now"
            number={formatNumber(before.cooling, 0)}
            unit={before.unit}
          />
          <StatTile
            isInset
            label="Cooling rotated"
            number={formatNumber(after.cooling, 0)}
            unit={after.unit}
            color="coolingText"
          />
        </Grid>
      )}
      <AppText variant="secondary">
        Every wall, window and room diagram turns together. The heating load does not change.
      </AppText>
    </Sheet>
  );
}
