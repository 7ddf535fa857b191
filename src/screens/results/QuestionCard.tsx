import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';

const badges = {
  open: { label: 'Needed', tone: 'warning' },
  optional: { label: 'Optional', tone: 'neutral' },
  answered: { label: 'Answered', tone: 'success' },
} as const;

interface QuestionCardProps extends PropsWithChildren {
  title: string;
  prompt: string;
  status: keyof typeof badges;
}

export function QuestionCard({ title, prompt, status, children }: QuestionCardProps): ReactElement {
  const badge = badges[status];
  return (
    <Card>
      <Column gap="xs">
        <Row accessible role="heading" aria-label={`${title}: ${badge.label}`}>
          <AppText variant="title" style={styles.title}>
            {title}
          </AppText>
          <Badge {...badge} />
        </Row>
        <AppText variant="bodySmall" color="secondaryText">
          {prompt}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
