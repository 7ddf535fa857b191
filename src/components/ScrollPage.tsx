import { useCallback, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH, spacing } from '../theme/metrics';
import { useLayout } from '../theme/useLayout';
import { FieldGroupProvider, useFieldGroup, type FieldGroup } from './fields/FieldGroup';

interface ScrollPageProps extends PropsWithChildren {
  /** Centers the content and limits it to the width of a form. */
  isForm?: boolean;
  /** The group that a form checks before it saves. */
  fields?: FieldGroup;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

/**
 * Scrolling content that groups its fields for Next. The keyboard and the keypad shrink the
 * whole app, and this keeps the focused field inside what remains.
 */
export function ScrollPage({
  isForm = false,
  fields,
  style,
  contentStyle,
  children,
}: ScrollPageProps): ReactElement {
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const ownFields = useFieldGroup();
  const scrollRef = useRef<ScrollView>(null);
  const viewportRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);
  const scrollOffset = useRef(0);

  const revealFocusedField = useCallback(() => {
    viewportRef.current?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      focusedFieldRef.current?.measureInWindow((_fieldX, top, _fieldWidth, height) => {
        const spaceAbove = top - viewportTop - spacing.md;
        const overflowBelow = top + height + spacing.md - (viewportTop + viewportHeight);
        const distance = Math.min(spaceAbove, Math.max(0, overflowBelow));
        if (distance !== 0) scrollRef.current?.scrollTo({ y: scrollOffset.current + distance });
      });
    });
  }, []);

  const handleFocusChange = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      if (field) revealFocusedField();
    },
    [revealFocusedField],
  );

  return (
    <View
      ref={viewportRef}
      collapsable={false}
      onLayout={revealFocusedField}
      style={[styles.viewport, style]}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        }}
        onContentSizeChange={revealFocusedField}
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: gutter, paddingBottom: insets.bottom + spacing.xl },
          isForm && styles.form,
          contentStyle,
        ]}
      >
        <FieldGroupProvider group={fields ?? ownFields} onFocusChange={handleFocusChange}>
          {children}
        </FieldGroupProvider>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  content: { flexGrow: 1, gap: 20, paddingTop: spacing.md },
  form: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
});
