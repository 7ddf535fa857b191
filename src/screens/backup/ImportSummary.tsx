import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { useStackNavigation } from '../../components/useStackNavigation';
import { ValueRow } from '../../components/ValueRow';
import type { ImportResult } from '../../storage/archive/importArchive';
import { formatNumber } from '../../units/formatQuantity';

interface ImportSummaryProps {
  title: string;
  result: ImportResult;
  arePreferencesRestored: boolean;
}

/** Returns "2 added, 1 replaced", or an empty string when every count is zero. */
function describeCounts({ added, replaced, unchanged }: ImportResult['projectCounts']): string {
  return Object.entries({ added, replaced, 'already here': unchanged })
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${formatNumber(count, 0)} ${outcome}`)
    .join(', ');
}

export function ImportSummary({
  title,
  result,
  arePreferencesRestored,
}: ImportSummaryProps): ReactElement {
  const navigation = useStackNavigation();
  const onlyProjectId = result.projectIds.length === 1 ? result.projectIds[0] : undefined;
  const rows = [
    { label: 'Projects', value: describeCounts(result.projectCounts) },
    { label: 'Equipment', value: describeCounts(result.equipmentCounts) },
    { label: 'Settings and company', value: arePreferencesRestored ? 'Restored' : '' },
  ].filter((row) => row.value !== '');
  return (
    <EmptyState drawing="house" title={title} message="It is all saved on this device.">
      <Column gap="md" style={styles.content}>
        {rows.length > 0 && (
          <RowGroup>
            {rows.map((row) => (
              <ValueRow key={row.label} {...row} />
            ))}
          </RowGroup>
        )}
        {onlyProjectId !== undefined && (
          <Button
            label="Open project"
            variant="primary"
            onPress={() => navigation.replace('Workspace', { projectId: onlyProjectId })}
          />
        )}
        <Button
          label="Done"
          variant={onlyProjectId === undefined ? 'primary' : 'outline'}
          onPress={() => navigation.popTo('Tabs', { screen: 'Projects' })}
        />
      </Column>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ content: { width: 380, maxWidth: '100%' } });
