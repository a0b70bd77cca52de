import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import {
  Button,
  Modal,
  PlatformColor,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import type { DatePickerProps } from '@/shared/ports';
import {
  formatPickerDate,
  parsePickerDate,
  parsePickerRange,
} from './pickerDates';

/** iOS provides a calendar but no dialog, so this draws one in the system's colors. */
export function IosDatePicker(props: DatePickerProps) {
  const [date, setDate] = useState(() => parsePickerDate(props.value));

  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog} onAccessibilityEscape={props.onCancel}>
          <Text accessibilityRole="header" style={styles.title}>
            {props.title}
          </Text>
          <DateTimePicker
            {...parsePickerRange(props.minimumDate, props.maximumDate)}
            mode="date"
            display="inline"
            value={date}
            locale={props.language}
            themeVariant={props.colorScheme}
            onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          />
          <View style={styles.actions}>
            <Button title={props.cancelLabel} onPress={props.onCancel} />
            <Button
              title={props.confirmLabel}
              onPress={() => props.onConfirm(formatPickerDate(date))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  dialog: {
    padding: 12,
    borderRadius: 24,
    backgroundColor: PlatformColor('secondarySystemGroupedBackground'),
  },
  title: {
    padding: 8,
    color: PlatformColor('label'),
    fontFamily: 'Inter-SemiBold',
    fontSize: 17,
  },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
