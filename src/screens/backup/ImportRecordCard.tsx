import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { ListRow } from '../../components/ListRow';
import type { ConflictResolution } from '../../storage/archive/importArchive';
import type { ProjectPreview, RecordPreview } from '../../storage/archive/inspectArchive';
import { spacing } from '../../theme/metrics';
import { formatCount } from '../../units/formatCount';
import { formatTimestamp, getRecordName } from './archiveText';
import { ResolutionControl } from './ResolutionControl';

type PreviewedRecord = ProjectPreview | RecordPreview;

interface ImportRecordCardProps {
  record: PreviewedRecord;
  resolution: ConflictResolution | undefined;
  onResolve: (resolution: ConflictResolution) => void;
}

function describeRecord(record: PreviewedRecord): string {
  const fileTime = formatTimestamp(record.updatedAt);
  if (record.status === 'conflict') {
    const { storedUpdatedAt } = record;
    const deviceTime = storedUpdatedAt ? formatTimestamp(storedUpdatedAt) : 'cannot be read';
    return `In the file: ${fileTime}\nOn this device: ${deviceTime}`;
  }
  const contents = 'roomCount' in record ? formatCount(record.roomCount, 'room') : 'Equipment';
  return `${contents} · ${fileTime}`;
}

function renderBadge({ status, updatedAt, storedUpdatedAt }: RecordPreview): ReactElement {
  if (status === 'new') return <Badge label="New" tone="success" />;
  if (status === 'unchanged') return <Badge label="Already here" />;
  if (storedUpdatedAt === undefined || storedUpdatedAt === updatedAt) {
    return <Badge label="Differs" tone="warning" />;
  }
  return Date.parse(storedUpdatedAt) > Date.parse(updatedAt) ? (
    <Badge label="Newer on this device" tone="warning" />
  ) : (
    <Badge label="Newer in the file" tone="info" />
  );
}

/** One record of the file. A conflict also has its choice. */
export function ImportRecordCard({
  record,
  resolution,
  onResolve,
}: ImportRecordCardProps): ReactElement {
  const name = getRecordName(record);
  return (
    <Card style={styles.card}>
      <ListRow
        icon={record.kind === 'project' ? 'home' : 'hvac'}
        title={name}
        subtitle={describeRecord(record)}
        badge={renderBadge(record)}
      />
      {record.status === 'conflict' && (
        <Column style={styles.choice}>
          <ResolutionControl label={name} scope="one" value={resolution} onChange={onResolve} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2, marginTop: spacing.md },
  choice: { paddingBottom: spacing.md },
});
