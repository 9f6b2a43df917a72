// Each step waits for its control to appear, as a person would.
import { fireEvent, screen, within } from '@testing-library/react-native';

/** Any render can replace a control, and a button looks enabled one effect before it takes presses. */
function isReady(control) {
  try {
    expect(control).toBeOnTheScreen();
    return control.props.onStartShouldSetResponder?.() !== false;
  } catch {
    return false;
  }
}

/** A handler's promise is dropped, since it may be waiting for the answer to a dialog. */
async function send(find, event, ...details) {
  const control = await find();
  if (isReady(control)) fireEvent(control, event, ...details);
  else await send(find, event, ...details);
}

const pressRole = (role) => (name: string | RegExp) =>
  send(() => screen.findByRole(role, { name, disabled: false }), 'press');

export const press = pressRole('button');
export const pressOption = pressRole('radio');
export const tick = pressRole('checkbox');
export const openSection = pressRole('tab');

export const fill = (label: string | RegExp, text: string) =>
  send(() => screen.findByLabelText(label), 'changeText', text);

export const turnOn = (label: string | RegExp) =>
  send(() => screen.findByLabelText(label), 'valueChange', true);

/** Opens a select field and picks one of its options. */
export async function choose(label: string, choice: string) {
  await press(new RegExp(`^${label}:`));
  await pressOption(choice);
}

export async function chooseDay(label: string, day: string) {
  await press(new RegExp(`^${label}:`));
  await send(
    () => screen.findByTestId('date-picker'),
    'change',
    { type: 'set' },
    new Date(`${day}T12:00`),
  );
  const done = screen.queryByRole('button', { name: 'Done' });
  if (done) fireEvent.press(done);
}

export const confirm = (name: string) =>
  send(
    async () => within(await screen.findByTestId('confirm-dialog')).findByRole('button', { name }),
    'press',
  );

export const see = (content: string | RegExp) => screen.findAllByText(content);
