import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateDialog } from './AndroidDateDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const dateProps = { title: 'Next due', initialDate: '2027-03-01', minimumDate: '2027-01-15' };
const changeEvent = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function renderDialog() {
  jest.clearAllMocks();
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<AndroidDateDialog {...dateProps} {...handlers} />);
  return { ...handlers, dialog: openDialog.mock.calls[0]![0] };
}

test('opens the system dialog with local dates', () => {
  expect(renderDialog().dialog).toMatchObject({
    mode: 'date',
    value: new Date(2027, 2, 1),
    minimumDate: new Date(2027, 0, 15),
    maximumDate: undefined,
  });
});

test('confirms the picked local day', () => {
  const { dialog, onConfirm } = renderDialog();
  dialog.onValueChange!(changeEvent, new Date(2027, 8, 1, 0, 0));
  expect(onConfirm).toHaveBeenCalledWith('2027-09-01');
});

test('cancels when the user dismisses the dialog', () => {
  const { dialog, onCancel } = renderDialog();
  dialog.onDismiss!();
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('cancels when the dialog cannot open', () => {
  const { dialog, onCancel } = renderDialog();
  dialog.onError!(new Error('no activity'));
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('uses new callbacks without reopening the dialog', () => {
  const { dialog } = renderDialog();
  const onConfirm = jest.fn();
  screen.rerender(<AndroidDateDialog {...dateProps} onConfirm={onConfirm} onCancel={jest.fn()} />);
  dialog.onValueChange!(changeEvent, new Date(2027, 8, 1));
  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  renderDialog();
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
