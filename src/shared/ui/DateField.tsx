import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { formatFullDate } from '@/shared/i18n/format';
import { useDeviceServices } from '@/shared/ports';
import { type FieldProps, PickerField } from './Field';
import { useTheme } from './theme/useTheme';

export type DateFieldProps = FieldProps & {
  value: string;
  onChange: (date: string) => void;
  minimumDate?: string;
  maximumDate?: string;
};

export function DateField({
  value,
  onChange,
  minimumDate = '2000-01-01',
  maximumDate = '2099-12-31',
  ...field
}: DateFieldProps) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useDeviceServices();
  const { colorScheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon={Calendar}
        value={formatFullDate(value)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <DatePicker
          {...{ value, minimumDate, maximumDate, colorScheme }}
          title={field.label}
          language={i18n.language}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onCancel={() => setIsOpen(false)}
          onConfirm={date => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
