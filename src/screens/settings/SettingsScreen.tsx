import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/Column';
import { Grid } from '../../components/Grid';
import { ScrollPage } from '../../components/ScrollPage';
import { TabHeader } from '../../components/TabHeader';
import { AboutSection } from './AboutSection';
import { BackupSection } from './BackupSection';
import { CalculationSections } from './CalculationSections';
import { ReportsSection } from './ReportsSection';

const MIN_COLUMN_WIDTH = 340;

export function SettingsScreen(): ReactElement {
  return (
    <Column fills>
      <TabHeader title="Settings" />
      <ScrollPage contentStyle={styles.content}>
        <Grid minItemWidth={MIN_COLUMN_WIDTH} gap="xl">
          <Column gap="xl">
            <CalculationSections />
          </Column>
          <Column gap="xl">
            <BackupSection />
            <ReportsSection />
            <AboutSection />
          </Column>
        </Grid>
      </ScrollPage>
    </Column>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0 } });
