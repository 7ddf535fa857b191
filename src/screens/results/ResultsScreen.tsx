import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createChoices } from '../../components/choices';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLiveResult } from '../../store/OpenProjectContext';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { ExportButton } from '../export/ExportButton';
import { WorkspacePage } from '../workspace/WorkspacePage';
import { BreakdownTab } from './BreakdownTab';
import { ChartsTab } from './ChartsTab';
import { NoResultState } from './NoResultState';
import { RoomsTab } from './RoomsTab';
import { SummaryTab } from './SummaryTab';

const tabs = ['summary', 'breakdown', 'charts', 'rooms'] as const;
const tabChoices = createChoices(tabs, {
  summary: 'Summary',
  breakdown: 'Breakdown',
  charts: 'Charts',
  rooms: 'Rooms',
});

export function ResultsScreen(): ReactElement {
  const result = useLiveResult();
  const { gutter, isTablet } = useLayout();
  const [tab, setTab] = useState<(typeof tabs)[number]>('summary');
  return (
    <WorkspacePage
      title="Results"
      hasSplitHeading={false}
      actions={<ExportButton isCompact={!isTablet} />}
    >
      {result.status === 'calculated' ? (
        <>
          <SegmentedControl
            label="Results"
            isTabList
            choices={tabChoices}
            value={tab}
            onChange={setTab}
            style={[styles.tabs, { marginHorizontal: gutter }]}
          />
          {tab === 'summary' && (
            <SummaryTab result={result} onShowBreakdown={() => setTab('breakdown')} />
          )}
          {tab === 'breakdown' && <BreakdownTab result={result} />}
          {tab === 'charts' && <ChartsTab result={result} onShowAllRooms={() => setTab('rooms')} />}
          {tab === 'rooms' && <RoomsTab result={result} />}
        </>
      ) : (
        <NoResultState status={result.status} />
      )}
    </WorkspacePage>
  );
}

const styles = StyleSheet.create({ tabs: { marginTop: spacing.md } });
