import {PortalProvider} from '@gorhom/portal';
import LibraryPicker from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {IosDateTimePicker} from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  default: ({children}) => children,
  BottomSheetScrollView: ({children}) => children,
}));

function renderPicker(overrides = {}) {
  const props = {
    label: 'Start date',
    mode: 'date',
    initialValue: '2027-01-11',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<IosDateTimePicker {...props} />, {wrapper: PortalProvider});
  return props;
}

function selectDate(date) {
  act(() => LibraryPicker.mock.lastCall[0].onValueChange({}, date));
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
}

test('shows its label as the heading', () => {
  renderPicker();

  expect(screen.getByRole('heading', {name: 'Start date'})).toBeOnTheScreen();
});

test('confirms the initial value when nothing was changed', () => {
  const {onConfirm} = renderPicker();

  pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith('2027-01-11');
});

test('confirms the minimum when the initial value is earlier', () => {
  const {onConfirm} = renderPicker({minimumDate: '2027-02-01'});

  pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith('2027-02-01');
});

test.each([
  ['date', '2027-01-11', '2027-03-04'],
  ['time', '05:00', '23:05'],
])('confirms the selected local %s on Done', (mode, initialValue, expected) => {
  const {onConfirm} = renderPicker({mode, initialValue});

  selectDate(new Date(2027, 2, 4, 23, 5));
  pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[expected]]);
});

test('discards the selection on Cancel', () => {
  const {onConfirm, onCancel} = renderPicker();

  selectDate(new Date(2027, 2, 4));
  pressButton('Cancel');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
