import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import type { DatePickerProps } from '../AppServices';
import { DialogDatePicker } from './DialogDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const open = jest.mocked(DateTimePickerAndroid.open);
const props: DatePickerProps = {
  date: '2027-01-10',
  maximumDate: '2027-01-20',
  colorScheme: 'light',
  onPick: jest.fn(),
  onCancel: jest.fn(),
};

function getDialogOptions() {
  return open.mock.calls[0]![0];
}

function pickValue(value: Date): void {
  getDialogOptions().onValueChange?.(
    { nativeEvent: { timestamp: value.getTime(), utcOffset: 0 } },
    value,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<DialogDatePicker {...props} />);
});

it('opens at local noon of the date, limited to the maximum date', () => {
  expect(getDialogOptions()).toMatchObject({
    value: new Date(2027, 0, 10, 12),
    maximumDate: new Date(2027, 0, 20, 12),
  });
});

it.each([0, 23])('reports the local date of a value at hour %i', hour => {
  pickValue(new Date(2027, 0, 14, hour, 30));

  expect(props.onPick).toHaveBeenCalledWith('2027-01-14');
});

it('does not reopen when its props change', () => {
  screen.rerender(
    <DialogDatePicker {...props} date="2027-01-14" onPick={jest.fn()} />,
  );

  expect(open).toHaveBeenCalledTimes(1);
});

it('calls the latest onPick', () => {
  const onPick = jest.fn();
  screen.rerender(<DialogDatePicker {...props} onPick={onPick} />);

  pickValue(new Date(2027, 0, 14, 12));

  expect(onPick).toHaveBeenCalledWith('2027-01-14');
});

it('reports dismissal as cancellation', () => {
  getDialogOptions().onDismiss?.();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('reports a failure to open as cancellation', () => {
  getDialogOptions().onError?.(new Error('No activity'));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
