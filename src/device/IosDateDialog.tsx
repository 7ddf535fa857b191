import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, useColorScheme, View } from 'react-native';

import { toCalendarDate } from '../domain/calendarDate';
import type { DateDialogProps } from '../services/DatePicker';
import { darkColors, lightColors } from '../theme/colors';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { parsePickerDates } from './parsePickerDates';

/** iOS has a calendar view but no date dialog. The system font matches the calendar's. */
export function IosDateDialog(props: DateDialogProps): ReactElement {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const [date, setDate] = useState(props.initialDate);
  const actions = [
    { label: 'Cancel', onPress: props.onCancel, fontWeight: '400' },
    { label: 'Done', onPress: () => props.onConfirm(date), fontWeight: '600' },
  ] as const;

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={props.onCancel}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View
          style={[styles.card, { backgroundColor: colors.card }]}
          onAccessibilityEscape={props.onCancel}
        >
          <ScrollView
            style={styles.scroller}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" style={[styles.title, { color: colors.title }]}>
              {props.title}
            </Text>
            <DateTimePicker
              {...parsePickerDates({ ...props, initialDate: date })}
              mode="date"
              display="inline"
              accentColor={colors.action}
              onValueChange={(_event, pickedDate) => setDate(toCalendarDate(pickedDate))}
            />
          </ScrollView>
          <View style={[styles.actions, { borderColor: colors.cardBorder }]}>
            {actions.map(({ label, onPress, fontWeight }) => (
              <Pressable
                key={label}
                role="button"
                onPress={onPress}
                style={({ pressed }) => [
                  styles.action,
                  pressed && { backgroundColor: colors.actionFill },
                ]}
              >
                <Text style={[styles.actionLabel, { color: colors.action, fontWeight }]}>
                  {label}
                </Text>
              </Pressable>
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    width: 360,
    maxWidth: '100%',
    maxHeight: '88%',
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  scroller: { flexGrow: 0 },
  content: { alignItems: 'center', paddingHorizontal: spacing.sm, paddingTop: spacing.lg },
  title: { fontSize: 17, fontWeight: '600' },
  actions: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  action: { flex: 1, minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  actionLabel: { fontSize: 17 },
});
