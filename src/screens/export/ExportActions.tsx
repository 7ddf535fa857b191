import type { ReactElement } from 'react';

import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Grid } from '../../components/Grid';
import type { ReportOptions } from './createReportFiles';
import { DestinationButton } from './DestinationButton';
import { ExportStatus } from './ExportStatus';
import { useHasMailAccount } from './useHasMailAccount';
import { useReportExport } from './useReportExport';

/** The destinations of a report, under the progress or outcome of the last export. */
export function ExportActions({ options }: { options: ReportOptions }): ReactElement {
  const hasMailAccount = useHasMailAccount();
  const delivery = useReportExport(options);
  return (
    <Column gap="sm">
      <Divider />
      <ExportStatus
        state={delivery.state}
        hasMailAccount={hasMailAccount}
        onRetry={delivery.startDelivery}
      />
      {hasMailAccount && <DestinationButton delivery={delivery} destination="email" isPrimary />}
      <Grid gap="sm" minItemWidth={150}>
        <DestinationButton delivery={delivery} destination="share" />
        <DestinationButton delivery={delivery} destination="save" isPrimary={!hasMailAccount} />
      </Grid>
    </Column>
  );
}
