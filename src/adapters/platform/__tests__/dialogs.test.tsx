import { fireEvent, render, screen } from '@testing-library/react-native';

import { lightColors } from '@/theme/colors';

import { ConfirmDialog } from '../ConfirmDialog';
import { DateTimeDialog } from '../DateTimeDialog';

const labels = { confirmLabel: 'OK', cancelLabel: 'Cancel', colors: lightColors };

beforeAll(() => jest.useFakeTimers());

it('confirms through the dialog button', () => {
  const onConfirm = jest.fn();
  render(
    <ConfirmDialog
      {...labels}
      isVisible
      isDestructive
      title="Delete?"
      message="It goes to the trash."
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  fireEvent.press(screen.getByText('OK'));
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it('on iOS reports the last date chosen, once it is confirmed', () => {
  const onSelect = jest.fn();
  render(
    <DateTimeDialog
      {...labels}
      mode="date"
      value={new Date(0)}
      locale="hi"
      colorScheme="light"
      onSelect={onSelect}
      onCancel={jest.fn()}
    />,
  );
  const picker = screen.UNSAFE_getByProps({ displayIOS: 'inline' });
  fireEvent(picker, 'change', { nativeEvent: { timestamp: 86_400_000 } });
  fireEvent.press(screen.getByText('OK'));
  expect(onSelect.mock.calls).toEqual([[new Date(86_400_000)]]);
});
