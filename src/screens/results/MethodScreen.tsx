import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { useStackNavigation } from '../../components/useStackNavigation';
import { METHOD_STATEMENT, methodNotes } from '../../reports/methodNotes';
import { spacing } from '../../theme/metrics';

export function MethodScreen(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Column fills>
      <ScreenHeader title="Method and limits" onBack={navigation.goBack} />
      <ScrollPage isForm>
        <Card variant="panel">
          <AppText variant="field" color="onPanel">
            {METHOD_STATEMENT}
          </AppText>
        </Card>
        {methodNotes.map(({ title, paragraphs }) => (
          <Section key={title} title={title}>
            <Card style={styles.note}>
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph}>{paragraph}</AppText>
              ))}
            </Card>
          </Section>
        ))}
      </ScrollPage>
    </Column>
  );
}

const styles = StyleSheet.create({ note: { gap: spacing.md } });
