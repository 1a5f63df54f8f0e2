import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

const PRESSABLE_ROLES = /^(button|radio|tab|checkbox|switch|link)$/;

/**
 * Waits for an enabled control with this label or text, and presses it. Of several matches it
 * takes the last, which is the one on top: a sheet or dialog renders after its screen.
 */
export async function press(name: string | RegExp) {
  const controls = await screen.findAllByRole(PRESSABLE_ROLES, { name, disabled: false });
  await fireEventAsync.press(controls.at(-1)!);
}

/** Waits for the text field with this label, and replaces its text. */
export async function typeInto(label: string | RegExp, text: string) {
  const field = await waitFor(() => {
    const fields = screen.getAllByLabelText(label).filter(element => element.type === 'TextInput');
    expect(fields).not.toHaveLength(0);
    return fields.at(-1)!;
  });
  await fireEventAsync.changeText(field, text);
}

/** Sets the DateTimeField with this label to `dd/MM/yyyy` or `HH:mm` text. */
export async function pickDateTime(label: string, text: string) {
  await press(label);
  await typeInto(/^(dd\/MM\/yyyy|HH:mm)$/, text);
  const [confirmButton] = within(screen.getByTestId('date-time-dialog')).getAllByRole('button');
  await fireEventAsync.press(confirmButton);
}

/** Sends the app to the background or brings it back. */
export async function changeAppState(state: 'active' | 'inactive' | 'background') {
  await act(async () => AppState.emitChange(state));
}
