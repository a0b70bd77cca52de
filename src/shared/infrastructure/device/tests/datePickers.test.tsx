import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { DatePickerProps } from '@/shared/ports';
import { AndroidDatePicker } from '../AndroidDatePicker';
import { IosDatePicker } from '../IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props: DatePickerProps = {
  title: 'Start date',
  value: '2027-03-01',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  language: 'en',
  colorScheme: 'light',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};
const changeEvent = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const lateEvening = new Date(2027, 2, 31, 23, 30);

beforeEach(() => jest.clearAllMocks());

describe('AndroidDatePicker', () => {
  function openDialog() {
    render(<AndroidDatePicker {...props} />);
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  }

  it('opens at local midnight of the value', () => {
    expect(openDialog()?.value).toEqual(new Date(2027, 2, 1));
  });

  it('confirms the local calendar date', () => {
    openDialog()?.onValueChange?.(changeEvent, lateEvening);
    expect(props.onConfirm).toHaveBeenCalledWith('2027-03-31');
  });

  it('cancels when the dialog is dismissed', () => {
    openDialog()?.onDismiss?.();
    expect(props.onCancel).toHaveBeenCalled();
  });

  it('does not reopen when a callback changes', () => {
    openDialog();
    screen.rerender(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes on unmount', () => {
    openDialog();
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDatePicker', () => {
  beforeEach(() => {
    render(<IosDatePicker {...props} />);
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      changeEvent,
      lateEvening,
    );
  });

  it('confirms the selected local calendar date', () => {
    fireEvent.press(screen.getByText('Done'));
    expect(props.onConfirm).toHaveBeenCalledWith('2027-03-31');
  });

  it('discards the selection on cancel', () => {
    fireEvent.press(screen.getByText('Cancel'));
    expect(props.onCancel).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
