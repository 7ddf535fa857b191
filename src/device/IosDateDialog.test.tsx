import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosDateDialog } from './IosDateDialog';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderDialog() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <IosDateDialog
      title="Install date"
      initialDate="2027-03-01"
      maximumDate="2027-06-30"
      {...handlers}
    />,
  );
  return { ...handlers, picker: screen.UNSAFE_getByProps({ display: 'inline' }) };
}

test('gives the calendar local dates', () => {
  expect(renderDialog().picker.props).toMatchObject({
    value: new Date(2027, 2, 1),
    minimumDate: undefined,
    maximumDate: new Date(2027, 5, 30),
  });
});

test('Done confirms the initial date when no other is picked', () => {
  const { onConfirm } = renderDialog();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onConfirm).toHaveBeenCalledWith('2027-03-01');
});

test('Done confirms the picked local day', () => {
  const { onConfirm, picker } = renderDialog();
  fireEvent(picker, 'valueChange', {}, new Date(2026, 11, 31, 23, 59));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onConfirm.mock.calls).toEqual([['2026-12-31']]);
});

test('Cancel discards the picked day', () => {
  const { onConfirm, onCancel, picker } = renderDialog();
  fireEvent(picker, 'valueChange', {}, new Date(2026, 11, 31));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
