// Each step waits for its control to appear, as a person would.
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

/** A handler's promise is dropped, since it may be waiting for the answer to a dialog. */
async function send(find, event, ...details) {
  // The effects of the render that showed the control run meanwhile.
  await waitFor(find);
  // It is found again as it is used, since any render could have replaced it.
  await waitFor(() => {
    const control = find();
    // A button looks enabled one effect before it takes presses.
    expect(control.props.onStartShouldSetResponder?.()).not.toBe(false);
    fireEvent(control, event, ...details);
  });
}

const pressRole = (role) => (name: string | RegExp) =>
  send(() => screen.getByRole(role, { name, disabled: false }), 'press');

export const press = pressRole('button');
export const pressOption = pressRole('radio');
export const openSection = pressRole('tab');

export const fill = (label: string | RegExp, text: string) =>
  send(() => screen.getByLabelText(label), 'changeText', text);

export const turnOn = (label: string) =>
  send(() => screen.getByLabelText(label), 'valueChange', true);

/** Opens a select field and picks one of its options. */
export async function choose(label: string, choice: string) {
  await press(new RegExp(`^${label}:`));
  await pressOption(choice);
}

export async function chooseDay(label: string, day: string) {
  await press(new RegExp(`^${label}:`));
  await send(
    () => screen.getByTestId('date-picker'),
    'change',
    { type: 'set' },
    new Date(`${day}T12:00`),
  );
  const done = screen.queryByRole('button', { name: 'Done' });
  if (done) fireEvent.press(done);
}

export const confirm = (name: string) =>
  send(() => within(screen.getByTestId('confirm-dialog')).getByRole('button', { name }), 'press');

export const see = (content: string | RegExp) => screen.findAllByText(content);
