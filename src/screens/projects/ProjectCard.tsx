import { dequal } from 'dequal/lite';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../components/useStackNavigation';
import type { ProjectSummary } from '../../storage/projects/projectSummaries';
import { useUnitSystem } from '../../store/AppContext';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { describeCardContent, formatCardSubtitle, getCardContent } from './cardContent';
import { CardLoads } from './CardLoads';
import { SwipeToDelete } from './SwipeToDelete';
import type { TotalsFailure } from './useTotalsRefresh';

const DRAFT_BUTTON_WIDTH = 72;

interface ProjectCardProps {
  summary: ProjectSummary;
  lastEdited: string;
  failure: TotalsFailure | undefined;
  onOpenMenu: (summary: ProjectSummary) => void;
  onDelete: (summary: ProjectSummary) => void;
}

/** Props are compared by value, because every query returns new summaries. */
export const ProjectCard = memo(function ProjectCard({
  summary,
  lastEdited,
  failure,
  onOpenMenu,
  onDelete,
}: ProjectCardProps): ReactElement {
  const navigation = useStackNavigation();
  const { isLargeText } = useTheme();
  const [isSwiping, setIsSwiping] = useState(false);
  const { id: projectId, name } = summary;
  const content = getCardContent(summary, failure, useUnitSystem());
  const subtitle = formatCardSubtitle(summary);
  const isDraft = content.kind === 'figures' && content.isDraft;
  const controlsWidth = TOUCH_TARGET_SIZE + (isDraft ? DRAFT_BUTTON_WIDTH : 0);

  /** The release that ends a swipe must not also count as a tap. */
  const ignoreWhileSwiping = (action: () => void) => (): void => {
    if (!isSwiping) action();
  };

  return (
    <SwipeToDelete
      gestureId={`swipe-${projectId}`}
      onDelete={() => onDelete(summary)}
      isSwiping={isSwiping}
      onSwipingChange={setIsSwiping}
    >
      <Card style={styles.card}>
        <Touchable
          label={`Open ${name}, ${subtitle}, ${describeCardContent(content)}, ${lastEdited}`}
          onPress={ignoreWhileSwiping(() => navigation.navigate('Workspace', { projectId }))}
          style={styles.body}
        >
          <Row gap="md" style={styles.heading}>
            {!isLargeText && <IconTile icon="home" size={44} />}
            <Column fills>
              <AppText variant="title" numberOfLines={2}>
                {name}
              </AppText>
              <AppText variant="secondary" numberOfLines={2}>
                {subtitle}
              </AppText>
            </Column>
          </Row>
          <CardLoads content={content} />
          <Row style={[styles.footer, { paddingRight: controlsWidth }]}>
            <AppText variant="secondary" style={styles.lastEdited}>
              {lastEdited}
            </AppText>
          </Row>
        </Touchable>
        <Row style={styles.controls}>
          {isDraft && (
            <Touchable
              label={`Draft: see what ${name} is missing`}
              onPress={ignoreWhileSwiping(() =>
                navigation.navigate('Workspace', { projectId, screen: 'Draft', initial: false }),
              )}
              style={styles.draftButton}
            >
              <Badge label="Draft" tone="warning" />
            </Touchable>
          )}
          <IconButton
            icon="dots-horizontal"
            label={`More actions for ${name}`}
            color="secondaryText"
            onPress={ignoreWhileSwiping(() => onOpenMenu(summary))}
          />
        </Row>
      </Card>
    </SwipeToDelete>
  );
}, dequal);

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  body: { flexGrow: 1, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  heading: { flexGrow: 1, marginBottom: spacing.md },
  footer: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: spacing.sm },
  lastEdited: { flexShrink: 1 },
  controls: { position: 'absolute', right: spacing.xs, bottom: 0, gap: 0 },
  draftButton: {
    width: DRAFT_BUTTON_WIDTH,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
