import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AssumableInput, Project } from '../../domain/project';
import { resolveDuctMethod, resolveLeakageMethod } from '../../domain/systemEdits';
import { useProject } from '../../store/OpenProjectContext';
import { NeedsAnswerBadge } from '../rooms/NeedsAnswerBadge';

const answerSelectors: Record<AssumableInput, (project: Project) => unknown> = {
  airLeakage: resolveLeakageMethod,
  ducts: resolveDuctMethod,
  appliances: (project) => project.applianceBtuh,
};

/** Marks the heading of an input that keeps the project a draft. */
export function RequiredInputBadge({ input }: { input: AssumableInput }): ReactElement | null {
  const isAnswered = useProject((project) => answerSelectors[input](project) !== undefined);
  if (isAnswered) return null;
  return (
    <View style={styles.badge}>
      <NeedsAnswerBadge />
    </View>
  );
}

// The badge is taller than the heading, and must not move the card when it disappears.
const styles = StyleSheet.create({ badge: { marginVertical: -4 } });
