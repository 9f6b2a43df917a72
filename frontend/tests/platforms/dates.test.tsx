// Reminders, the calendar and the keys and pickers of forms, which differ between iOS and Android.
import { render } from '@testing-library/react-native';
import axios from 'axios';
import { useForm } from 'react-hook-form';
import { Linking, Platform } from 'react-native';

import { AmountField } from '@/components/form';
import { pickDocument } from '@/services/files';
import { CATEGORY_IDS } from '@bookkeeping/core/books';

import {
  confirm,
  device,
  fill,
  openApp,
  press,
  pressOption,
  screen,
  signIn,
  turnOn,
  visit,
  waitFor,
} from '../support';

const isIos = Platform.OS === 'ios';
const REMIND_ME = 'Remind me on this phone';
const rows = {
  entries: [
    {
      type: 'income',
      date: '2026-02-01',
      amount_cents: 900_000,
      category_id: CATEGORY_IDS.clientWork,
    },
  ],
  tax_years: [{ state: 'PA' }],
};

const expectNext = (time: string, words: string) =>
  waitFor(() =>
    expect(device.notifications[0]).toMatchObject({
      date: new Date(time),
      body: expect.stringMatching(`^${words}`),
    }),
  );

test('reminders are asked for, follow what is still to pay, and end at sign-out', async () => {
  // The reminder of a week before was due this morning.
  const now = new Date('2026-04-08T12:00').toISOString();
  const owner = await openApp({ now, rows, path: '/taxes' });
  device.notificationsAllowed = false;
  await turnOn(REMIND_ME);
  await confirm('Open settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(device.notifications).toEqual([]);

  device.notificationsAllowed = true;
  await turnOn(REMIND_ME);
  await expectNext('2026-04-14T09:00', 'IRS and Pennsylvania, by April 15');
  const whileOpen = await device.notificationHandler.handleNotification();
  expect(whileOpen).toMatchObject({ shouldShowBanner: true, shouldShowList: true });

  await press('Record payment');
  await pressOption('Pennsylvania');
  await press('Save payment');
  await expectNext('2026-04-14T09:00', 'IRS, by April 15');
  const paid = { tax_year: 2026, quarter: 1, date: '2026-04-07', amount_cents: 320_000 };
  await owner.save({ tax_payments: [paid] });
  await expectNext('2026-06-08T09:00', 'IRS and Pennsylvania, by June 15');

  await waitFor(async () => expect(await owner.stored('tax_payments')).toHaveLength(2));
  visit('/settings');
  await press('Sign out');
  await signIn(owner);
  await screen.findByRole('tab', { name: 'Home' });
  visit('/taxes');
  expect(await screen.findByLabelText(REMIND_ME)).toHaveProp(isIos ? 'value' : 'on', false);
  expect(device.notifications).toEqual([]);
});

test('the due dates reach the calendar: through Safari on iOS, and as a file on Android', async () => {
  await openApp({ rows, path: '/taxes' });
  await screen.findAllByText(/Pennsylvania/);
  await press(/Add due dates/);
  const calendar = await waitFor(async () =>
    isIos
      ? (await axios.get(Linking.openURL.mock.lastCall[0])).data
      : String(device.shared[0].bytes),
  );
  expect(calendar).toMatch(/SUMMARY:Estimated tax[^]*SUMMARY:Pennsylvania tax/);
});

test('the date picker is a sheet of the app on iOS, and on Android a dialog that stays put', async () => {
  await openApp({ path: '/entries/new' });
  await press(/^Date:/);
  await screen.findByTestId('date-picker');
  if (isIos) return expect(pickDocument()).rejects.toHaveProperty('cause.code', 'ERR_COVERED');

  await fill('Amount', '0');
  await press('Save');
  await screen.findByText('Must be more than $0');
  expect(screen.getByTestId('date-picker')).toBeOnTheScreen();
});

test('an amount that can be a loss has keys with a minus', () => {
  function Gains() {
    return <AmountField signed control={useForm().control} name="gains" label="Gains" />;
  }
  render(<Gains />);
  const { inputMode, keyboardType } = screen.getByLabelText('Gains').props;
  // An input mode would overrule the keyboard's type.
  expect([inputMode, keyboardType]).toEqual([
    undefined,
    isIos ? 'numbers-and-punctuation' : 'numeric',
  ]);
});
