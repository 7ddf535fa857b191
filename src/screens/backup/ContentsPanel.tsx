import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Grid } from '../../components/Grid';
import { formatNumber } from '../../units/formatQuantity';

interface ContentsPanelProps {
  caption: string;
  projectCount: number;
  equipmentCount: number;
  photoCount: number;
}

/** What a project file or backup holds. */
export function ContentsPanel({ caption, ...counts }: ContentsPanelProps): ReactElement {
  const figures = [
    { label: 'Projects', text: formatNumber(counts.projectCount, 0) },
    { label: 'Equipment', text: formatNumber(counts.equipmentCount, 0) },
    { label: 'Photos', text: formatNumber(counts.photoCount, 0) },
  ];
  return (
    <Card variant="panel">
      <AppText variant="rowTitle" color="onPanel">
        {caption}
      </AppText>
      <Grid minItemWidth={76}>
        {figures.map(({ label, text }) => (
          <Column key={label} accessible role="group" aria-label={`${label}: ${text}`}>
            <AppText variant="secondary" color="onPanelSecondary">
              {label}
            </AppText>
            <AppText variant="keyFigure" color="onPanel" isTabular>
              {text}
            </AppText>
          </Column>
        ))}
      </Grid>
    </Card>
  );
}
