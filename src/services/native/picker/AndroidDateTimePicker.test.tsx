import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn(async () => true)},
}));

function renderPicker(overrides = {}) {
  const props = {
    label: 'Date',
    mode: 'date',
    initialValue: '2027-01-11',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<AndroidDateTimePicker {...props} />);
  return {props, dialog: DateTimePickerAndroid.open.mock.lastCall[0]};
}

beforeEach(() => jest.clearAllMocks());

test('opens on the initial local date', () => {
  expect(renderPicker().dialog.value).toEqual(new Date(2027, 0, 11, 12));
});

test('opens a 24-hour clock on the initial time', () => {
  const {dialog} = renderPicker({mode: 'time', initialValue: '02:30'});

  expect(dialog).toMatchObject({
    mode: 'time',
    is24Hour: true,
    value: new Date(new Date().getFullYear(), 0, 10, 2, 30),
  });
});

test('raises the initial date to the minimum', () => {
  expect(renderPicker({minimumDate: '2027-02-01'}).dialog).toMatchObject({
    value: new Date(2027, 1, 1, 12),
    minimumDate: new Date(2027, 1, 1),
  });
});

test.each([
  ['date', '2027-01-11', '2027-03-04'],
  ['time', '05:00', '23:05'],
])('confirms the local %s', (mode, initialValue, expected) => {
  const {props, dialog} = renderPicker({mode, initialValue});

  dialog.onValueChange({}, new Date(2027, 2, 4, 23, 5));

  expect(props.onConfirm).toHaveBeenCalledWith(expected);
});

test.each(['onDismiss', 'onError'])('cancels on %s', callbackName => {
  const {props, dialog} = renderPicker();

  dialog[callbackName]();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('does not reopen when a callback changes', () => {
  const {props} = renderPicker();

  screen.rerender(<AndroidDateTimePicker {...props} onCancel={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('calls the latest callback', () => {
  const {props, dialog} = renderPicker();
  const onCancel = jest.fn();
  screen.rerender(<AndroidDateTimePicker {...props} onCancel={onCancel} />);

  dialog.onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('dismisses an open dialog on unmount', () => {
  renderPicker();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

test('reports nothing after unmount', () => {
  const {props, dialog} = renderPicker();
  screen.unmount();

  dialog.onDismiss();

  expect(props.onCancel).not.toHaveBeenCalled();
});
