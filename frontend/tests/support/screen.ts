// Each step waits for its control to appear, as a person would.
import { fireEvent, screen, within } from '@testing-library/react-native';

const pressRole = (role) => async (name: string | RegExp) => {
  // Not returned: a handler's promise may be waiting for the answer to a dialog.
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
};

export const press = pressRole('button');
export const pressOption = pressRole('radio');
export const openSection = pressRole('tab');

export async function fill(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens a select field and picks one of its options. */
export async function choose(label: string, choice: string) {
  await press(new RegExp(`^${label}:`));
  await pressOption(choice);
}

export async function chooseDay(label: string, day: string) {
  await press(new RegExp(`^${label}:`));
  fireEvent(
    await screen.findByTestId('date-picker'),
    'change',
    { type: 'set' },
    new Date(`${day}T12:00`),
  );
  const done = screen.queryByRole('button', { name: 'Done' });
  if (done) fireEvent.press(done);
}

export async function confirm(answer: string) {
  const dialog = within(await screen.findByTestId('confirm-dialog'));
  fireEvent.press(dialog.getByRole('button', { name: answer }));
}

export const see = (content: string | RegExp) => screen.findAllByText(content);
