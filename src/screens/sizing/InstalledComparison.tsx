import { useCallback, type ReactElement } from 'react';

import type { CalculatedProject } from '../../calculation/calculateProject';
import { compareInstalledCapacity } from '../../calculation/sizing/installedCapacity';
import { getSizingLoads } from '../../calculation/sizing/sizingLoads';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { Grid } from '../../components/Grid';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { describeInstalledCapacity } from '../../reports/sizing/installedText';
import type { Storage } from '../../storage/openStorage';
import { useUnitSystem } from '../../store/AppContext';
import { useStorageQuery } from '../../store/useStorageQuery';

/** Compares the project's linked equipment with its loads. Renders nothing without such units. */
export function InstalledComparison({
  result,
}: {
  result: CalculatedProject;
}): ReactElement | null {
  const unitSystem = useUnitSystem();
  const projectId = result.project.id;
  const units = useStorageQuery(
    'equipment',
    useCallback((storage: Storage) => storage.equipment.listByProject(projectId), [projectId]),
  );
  if (units.status === 'failed') {
    return (
      <Notice tone="warning" message="The installed equipment could not be read. Nothing is lost.">
        <Chip label="Retry" icon="refresh" onPress={units.retry} />
      </Notice>
    );
  }
  const capacities = compareInstalledCapacity(units.data ?? [], getSizingLoads(result.loads));
  if (capacities.length === 0) return null;
  return (
    <Section title="Installed now">
      <Card>
        <Grid minItemWidth={260} gap="lg">
          {capacities.map((capacity) => {
            const { comparison, note } = describeInstalledCapacity(capacity, unitSystem);
            return (
              <Column key={capacity.service} accessible gap="xs">
                <AppText variant="rowTitle">{comparison}</AppText>
                <AppText variant="secondary">{note}</AppText>
              </Column>
            );
          })}
        </Grid>
      </Card>
    </Section>
  );
}
