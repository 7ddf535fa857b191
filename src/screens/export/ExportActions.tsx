import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Grid } from '../../components/Grid';
import type { ReportOptions } from './createReportFiles';
import { ExportStatus } from './ExportStatus';
import { useHasMailAccount } from './useHasMailAccount';
import { useReportExport, type ExportDestination } from './useReportExport';
import { useShareAnchor } from './useShareAnchor';

interface ActionProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** The destinations of a report, under the progress or outcome of the last export. */
export function ExportActions({ options }: { options: ReportOptions }): ReactElement {
  const hasMailAccount = useHasMailAccount();
  const { anchorRef, measureAnchor } = useShareAnchor();
  const { state, startExport } = useReportExport(options, measureAnchor);

  const getActionProps = (destination: ExportDestination): ActionProps => ({
    isBusy: state.status === 'running' && state.destination === destination,
    isDisabled: state.status === 'running',
    onPress: () => startExport(destination),
  });

  return (
    <Column gap="sm">
      <Divider />
      <ExportStatus state={state} hasMailAccount={hasMailAccount} onRetry={startExport} />
      {hasMailAccount && (
        <Button label="Email" icon="email-outline" variant="primary" {...getActionProps('email')} />
      )}
      <Grid gap="sm" minItemWidth={150}>
        <Button
          ref={anchorRef}
          label="Share"
          icon="share-variant-outline"
          {...getActionProps('share')}
        />
        <Button
          label="Save to files"
          icon="folder-outline"
          variant={hasMailAccount ? 'outline' : 'primary'}
          {...getActionProps('save')}
        />
      </Grid>
    </Column>
  );
}
