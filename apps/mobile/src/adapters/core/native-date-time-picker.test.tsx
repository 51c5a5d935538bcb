import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from './native-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: jest.fn(() => null) }));
// The real sheet needs a navigator and an overlay host.
jest.mock('../../ui/sheet', () => ({ Sheet: 'Sheet' }));

const getPickerProps = () => DateTimePicker.mock.lastCall[0];
const selectInstant = (instant) =>
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(instant));

/** Android's dialog reports a value only when the user confirms it. */
const confirmInstant = Platform.select({
  android: selectInstant,
  ios(instant) {
    selectInstant(instant);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
});

const cancelPicker = Platform.select({
  android: () => getPickerProps().onDismiss(),
  ios: () => fireEvent(screen.UNSAFE_getByType('Sheet'), 'close'),
});

function renderPicker(mode, value) {
  const props = { mode, value, title: 'Start', onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<NativeDateTimePicker {...props} />);
  return props;
}

test.each([
  ['date', '2027-03-28', '2027-03-28T12:00:00Z'],
  ['time', '02:30', '2001-01-01T02:30:00Z'],
])('opens on the %s %s in UTC', (mode, value, expected) => {
  renderPicker(mode, value);

  expect(getPickerProps()).toMatchObject({ mode, timeZoneName: 'UTC', value: new Date(expected) });
});

test.each([
  ['date', '2027-03-28', '2027-12-31T12:00:00Z', '2027-12-31'],
  ['time', '02:30', '2001-01-01T00:05:00Z', '00:05'],
])('confirms a %s as its wall-clock value', (mode, value, selectedInstant, expected) => {
  const { onConfirm } = renderPicker(mode, value);

  confirmInstant(selectedInstant);

  expect(onConfirm.mock.calls).toEqual([[expected]]);
});

test('offers only the years that the server accepts', () => {
  renderPicker('date', '2027-03-28');

  expect(getPickerProps()).toMatchObject({
    minimumDate: new Date('2000-01-01T12:00:00Z'),
    maximumDate: new Date('2099-12-31T12:00:00Z'),
  });
});

test('cancelling confirms nothing', () => {
  const { onCancel, onConfirm } = renderPicker('time', '02:30');

  cancelPicker();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test("a render of the parent keeps the picker's value", () => {
  const props = renderPicker('time', '02:30');
  const { value } = getPickerProps();

  screen.rerender(<NativeDateTimePicker {...props} onConfirm={jest.fn()} />);

  expect(getPickerProps().value).toBe(value);
});
