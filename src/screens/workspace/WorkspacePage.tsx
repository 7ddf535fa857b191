import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useProject } from '../../store/OpenProjectContext';
import { MAX_FORM_WIDTH, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { TotalsPanel } from './TotalsPanel';
import { UndoButtons } from './UndoButtons';

interface WorkspacePageProps extends PropsWithChildren {
  title: string;
  /** Under the title in the narrow layout. The default is the project's name. */
  subtitle?: string;
  /** Beside the title. Use icon buttons in the narrow layout. */
  actions?: ReactNode;
  /** False for a page that draws its own title, or needs none, in the split view. */
  hasSplitHeading?: boolean;
  /** Aligns the heading of the split view with a centered form. */
  isForm?: boolean;
  canUndo?: boolean;
}

/**
 * The root of every workspace screen. In the narrow layout it draws the header and the totals;
 * in the split view `WorkspaceFrame` draws those, and the children keep their state across both.
 */
export function WorkspacePage({
  title,
  subtitle,
  actions,
  hasSplitHeading = true,
  isForm = false,
  canUndo = true,
  children,
}: WorkspacePageProps): ReactElement {
  const navigation = useStackNavigation();
  const { isSplit, gutter } = useLayout();
  const projectName = useProject((project) => project.name);
  return (
    <Column fills>
      {!isSplit && (
        <>
          <ScreenHeader title={title} subtitle={subtitle ?? projectName} onBack={navigation.goBack}>
            {canUndo && <UndoButtons />}
            {actions}
          </ScreenHeader>
          <TotalsPanel onPressDraft={() => navigation.navigate('Draft')} />
        </>
      )}
      {isSplit && hasSplitHeading && (
        <Row style={[styles.heading, isForm && styles.form, { paddingHorizontal: gutter }]}>
          <AppText variant="figure" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {actions}
        </Row>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET_SIZE, marginTop: spacing.md },
  form: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
  title: { flex: 1 },
});
