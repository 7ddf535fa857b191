import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CalculatedProject } from '../../calculation/calculateProject';
import { glassCurveLabels, hasGlassGain } from '../../charts/glassCurveChart';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GlassCurvePlot } from '../../components/charts/GlassCurvePlot';
import { Grid } from '../../components/Grid';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { RoomBarsCard } from './RoomBarsCard';
import { SeasonCard } from './SeasonCard';
import { CARD_INSET, useContentWidth } from './useContentWidth';

const MIN_SEASON_CARD_WIDTH = 360;

interface ChartsTabProps {
  result: CalculatedProject;
  onShowAllRooms: () => void;
}

export function ChartsTab({ result, onShowAllRooms }: ChartsTabProps): ReactElement {
  const { loads, project } = result;
  const contentWidth = useContentWidth();
  const halfWidth = (contentWidth - spacing.md) / 2;
  const fitsTwoCards = halfWidth >= MIN_SEASON_CARD_WIDTH * useTheme().fontScale;
  const cardWidth = fitsTwoCards ? halfWidth : contentWidth;
  return (
    <ScrollPage contentStyle={styles.page}>
      <Grid minItemWidth={MIN_SEASON_CARD_WIDTH}>
        <SeasonCard season="heating" loads={loads} width={cardWidth} />
        <SeasonCard season="cooling" loads={loads} width={cardWidth} />
      </Grid>
      {project.mode === 'room' && <RoomBarsCard {...{ loads, onShowAllRooms }} />}
      <Card>
        <Section title={glassCurveLabels.title}>
          {hasGlassGain(loads.glassCurve) ? (
            <GlassCurvePlot curve={loads.glassCurve} width={contentWidth - CARD_INSET} />
          ) : (
            <AppText variant="bodySmall" color="secondaryText">
              Add a window or skylight to see how its gain moves through the day.
            </AppText>
          )}
        </Section>
      </Card>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ page: { gap: spacing.md } });
