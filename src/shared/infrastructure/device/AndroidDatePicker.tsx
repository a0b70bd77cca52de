import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '@/shared/ports';
import {
  formatPickerDate,
  parsePickerDate,
  parsePickerRange,
} from './pickerDates';

/** Uses the imperative API: the library's component reopens the dialog whenever a callback changes. */
export function AndroidDatePicker(props: DatePickerProps) {
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(formatPickerDate(date)),
  );
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const getDialogOptions = useEffectEvent(() => ({
    ...parsePickerRange(props.minimumDate, props.maximumDate),
    value: parsePickerDate(props.value),
    positiveButton: { label: props.confirmLabel },
    negativeButton: { label: props.cancelLabel },
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode: 'date',
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
