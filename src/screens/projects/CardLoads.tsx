import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Figure } from '../../components/Figure';
import { Grid } from '../../components/Grid';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import type { CardContent } from './cardContent';

const seasons = [
  { key: 'heating', label: 'Heating', icon: 'fire', color: 'heatingText' },
  { key: 'cooling', label: 'Cooling', icon: 'snowflake', color: 'coolingText' },
] as const;

/** The inset of a project card: its two loads, or the reason that it has none. */
export function CardLoads({ content }: { content: CardContent }): ReactElement {
  return (
    <Card variant="inset" style={styles.inset}>
      {content.kind === 'figures' ? (
        <Grid minItemWidth={110}>
          {seasons.map(({ key, label, icon, color }) => (
            <Column key={key}>
              <Row gap="xs">
                <Icon name={icon} size={15} color={color} />
                <AppText variant="secondary">{label}</AppText>
              </Row>
              <Figure number={content[key]} unit={content.unit} color={color} />
            </Column>
          ))}
        </Grid>
      ) : (
        <Row gap="md">
          <Icon name={content.icon} color="secondaryText" />
          <Column fills>
            <AppText variant="rowTitle">{content.title}</AppText>
            <AppText variant="secondary">{content.detail}</AppText>
          </Column>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ inset: { minHeight: 70, justifyContent: 'center' } });
