import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { ScrollPage } from '../../components/ScrollPage';
import { TabHeader } from '../../components/TabHeader';
import { useLayout } from '../../theme/useLayout';
import { AboutSection } from './AboutSection';
import { BackupSection } from './BackupSection';
import { CalculationSections } from './CalculationSections';
import { ReportsSection } from './ReportsSection';

export function SettingsScreen(): ReactElement {
  const { isSplit } = useLayout();
  // One tree for both layouts, so that rotating keeps the focused field and an open sheet.
  return (
    <Column fills>
      <TabHeader title="Settings" />
      <ScrollPage contentStyle={styles.content}>
        <Row gap="xl" align="stretch" style={!isSplit && styles.stacked}>
          <Column gap="xl" fills={isSplit}>
            <CalculationSections />
          </Column>
          <Column gap="xl" fills={isSplit}>
            <BackupSection />
            <ReportsSection />
            <AboutSection />
          </Column>
        </Row>
      </ScrollPage>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  stacked: { flexDirection: 'column' },
});
