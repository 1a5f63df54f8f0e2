import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import Dialog from 'react-native-dialog';

import { lightColors } from '@/theme/colors';

import { ConfirmDialog } from '../ConfirmDialog';
import { DateTimeDialog } from '../DateTimeDialog';

const labels = { confirmLabel: 'OK', cancelLabel: 'Cancel', colors: lightColors };

beforeAll(() => jest.useFakeTimers());

describe('ConfirmDialog', () => {
  const props = { ...labels, isDestructive: true, message: 'Gone.', onCancel: jest.fn() };
  const finishFade = () => act(() => void jest.advanceTimersByTime(1000));

  it('reports a confirmation only once it has faded out', () => {
    const onConfirm = jest.fn();
    render(<ConfirmDialog {...props} isVisible title="Delete?" onConfirm={onConfirm} />);
    fireEvent.press(screen.getByText('OK'));
    expect(onConfirm).not.toHaveBeenCalled();
    finishFade();
    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('shows a second question that follows the answer at once', () => {
    function TwoQuestions() {
      const [title, setTitle] = useState('First?');
      return (
        <ConfirmDialog {...props} isVisible title={title} onConfirm={() => setTitle('Second?')} />
      );
    }
    render(<TwoQuestions />);
    fireEvent.press(screen.getByText('OK'));
    finishFade();
    finishFade();
    expect(screen.getByText('Second?')).toBeOnTheScreen();
  });

  it('stacks its buttons when a label is too long for a row', () => {
    const confirmLabel = 'Take without coordinates';
    render(
      <ConfirmDialog
        {...props}
        isVisible
        title="No fix"
        confirmLabel={confirmLabel}
        onConfirm={jest.fn()}
      />,
    );
    expect(screen.UNSAFE_getByType(Dialog.Container).props.verticalButtons).toBe(true);
  });

  it('disappears without a fade when hidden', () => {
    const dialogProps = { ...props, title: 'Delete?', onConfirm: jest.fn() };
    render(<ConfirmDialog {...dialogProps} isVisible />);
    screen.rerender(<ConfirmDialog {...dialogProps} isVisible={false} />);
    expect(screen.queryByText('Delete?')).not.toBeOnTheScreen();
  });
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
