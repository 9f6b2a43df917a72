import { fireEvent } from '@testing-library/react-native';

import { CATEGORY_IDS } from '@bookkeeping/core/books';

import {
  choose,
  chooseDay,
  confirm,
  expectStored,
  fill,
  openApp,
  press,
  screen,
  see,
  waitFor,
} from './support';

const entries = [
  { vendor: 'Paper Depot', amount_cents: 4510 },
  { vendor: 'Café Uno', amount_cents: 2400, category_id: CATEGORY_IDS.meals },
];

test('acceptance check 3: Search', async () => {
  await openApp({ rows: { entries }, path: '/entries' });
  await see('Café Uno');
  await fill('Search entries', 'paper');
  await see('Paper Depot');
  expect(screen.queryByText('Café Uno')).toBeNull();

  await choose('Type filter', 'Income');
  await see('No entries match');
  expect(screen.queryByText('Paper Depot')).toBeNull();
});

test('a refused amount keeps the form, which then saves on the chosen day', async () => {
  const owner = await openApp({ rows: { entries }, path: '/entries/new' });
  await fill('Vendor', 'cafe uno');
  await chooseDay('Date', '2026-01-01');
  await fill('Amount', '0');
  await press('Save');
  await see('Must be more than $0');

  await fill('Amount', '12.4');
  await press('Save');
  const saved = { amount_cents: 1240, date: '2026-01-01', category_id: CATEGORY_IDS.meals };
  await waitFor(async () =>
    expect(await owner.stored('entries')).toContainEqual(expect.objectContaining(saved)),
  );
});

test('a long press selects entries to delete, and Undo or the trash brings them back', async () => {
  await openApp({ rows: { entries }, path: '/entries' });
  fireEvent(await screen.findByRole('button', { name: /^Paper Depot,/ }), 'longPress');
  await press('Select all');
  await press('Delete selected');
  await confirm('Delete');
  await see('No entries yet');

  await press('Undo');
  await screen.findByLabelText('Expenses shown: $69.10');

  fireEvent(await screen.findByRole('button', { name: /^Café Uno,/ }), 'accessibilityAction');
  await confirm('Delete');
  await press('Entries menu');
  await press('Trash');
  await fill('Search the trash', 'cafe');
  await press(/^Restore Café Uno/);
  await see('The trash is empty');
});

test('an entry is split, its parts must add up, and many get a share at once', async () => {
  await openApp({ rows: { entries }, path: '/entries' });
  await press(/^Paper Depot,/);
  await press('Split into parts');
  await fill('Part 1 amount', '30');
  await choose('Part 2 category', 'Personal');
  await fill('Part 2 amount', '10');
  await press('Save');
  await see('$5.10 left to assign');
  await fill('Part 2 amount', '15.10');
  await press('Save');
  await screen.findByLabelText('Expenses shown: $54.00');

  fireEvent(await screen.findByRole('button', { name: /^Paper Depot,/ }), 'longPress');
  await press('Select all');
  await press('Business %');
  await fill('Business share', '50');
  await press('Set for 2 expenses');
  await screen.findByLabelText('Expenses shown: $27.00');
});

test('a payment gets a client, is put back from its history, and is swiped away', async () => {
  const payment = { type: 'income', vendor: 'Deposit', category_id: CATEGORY_IDS.clientWork };
  const owner = await openApp({ rows: { entries: [payment] }, path: '/entries' });
  const findRow = () => screen.findByRole('button', { name: /^(Deposit|Fern Co),/ });
  fireEvent(await findRow(), 'longPress');
  await screen.findByRole('button', { name: 'Delete selected' });
  // The first is the list's filter.
  fireEvent.press(screen.getAllByRole('button', { name: 'Client' })[1]);
  await fill('Search', 'Fern Co');
  await press('Add “Fern Co”');
  await expectStored(owner, 'entries', [{ client_id: expect.any(String) }]);

  fireEvent.press(await findRow());
  await press('History');
  await see(/· iPhone app/);
  await press(/^Restore the version/);
  await confirm('Restore');
  await expectStored(owner, 'entries', [{ client_id: null }]);

  fireEvent(await findRow(), 'swipeableWillOpen');
  await confirm('Delete');
  await see('No entries yet');
});
