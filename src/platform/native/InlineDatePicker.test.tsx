import { render, screen } from '@testing-library/react-native';
import { InlineDatePicker } from './InlineDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const onPick = jest.fn();

beforeEach(() => {
  onPick.mockClear();
  render(
    <InlineDatePicker
      date="2027-01-10"
      maximumDate="2027-01-20"
      colorScheme="dark"
      onPick={onPick}
      onCancel={jest.fn()}
    />,
  );
});

it('shows local noon of the date, limited to the maximum date', () => {
  expect(screen.root.props).toMatchObject({
    value: new Date(2027, 0, 10, 12),
    maximumDate: new Date(2027, 0, 20, 12),
  });
});

it('follows the color scheme of the app', () => {
  expect(screen.root.props.themeVariant).toBe('dark');
});

it.each([0, 23])('reports the local date of a value at hour %i', hour => {
  screen.root.props.onValueChange({}, new Date(2027, 0, 14, hour, 30));

  expect(onPick).toHaveBeenCalledWith('2027-01-14');
});
