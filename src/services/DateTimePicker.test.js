import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderScreen } from '../testing/renderScreen';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onConfirm = jest.fn();
const onCancel = jest.fn();
const defaultProps = { mode: 'date', value: '2027-03-01', title: 'Data', onConfirm, onCancel };

const createPicker = props => <DateTimePicker {...defaultProps} {...props} />;

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('opens at the value, with both limit dates selectable', () => {
    render(createPicker({ minimumDate: '2027-02-28', maximumDate: '2027-03-30' }));
    expect(getDialogOptions()).toMatchObject({
      value: new Date(2027, 2, 1),
      minimumDate: new Date(2027, 1, 28),
      maximumDate: new Date(2027, 2, 30, 23, 59, 59, 999),
    });
  });

  test.each([
    ['date', '2027-03-01', '2027-03-09'],
    ['time', '08:00', '23:30'],
  ])('confirms the chosen %s without a time zone shift', (mode, value, expected) => {
    render(createPicker({ mode, value }));
    getDialogOptions().onValueChange({}, new Date(2027, 2, 9, 23, 30));
    expect(onConfirm).toHaveBeenCalledWith(expected);
  });

  test.each(['onDismiss', 'onError'])('cancels on %s', callbackName => {
    render(createPicker());
    getDialogOptions()[callbackName]();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('calls the latest callback without reopening the dialog', () => {
    const latestOnCancel = jest.fn();
    render(createPicker());

    screen.rerender(createPicker({ onCancel: latestOnCancel }));
    getDialogOptions().onDismiss();

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(latestOnCancel).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(createPicker()).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('reports the selection only when the user confirms', async () => {
    await renderScreen(() => createPicker());
    const picker = screen.UNSAFE_getByType('NativeDateTimePicker');

    fireEvent(picker, 'valueChange', {}, new Date(2027, 2, 9));
    fireEvent.press(screen.getByRole('button', { name: 'Confirmar' }));

    expect(onConfirm.mock.calls).toEqual([['2027-03-09']]);
  });

  test('cancels without confirming', async () => {
    await renderScreen(() => createPicker());
    fireEvent.press(screen.getByRole('button', { name: 'Cancelar' }));
    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
