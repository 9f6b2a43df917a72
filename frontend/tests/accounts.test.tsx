import { choose, confirm, expectStored, fill, openApp, press, screen, see } from './support';
import { card } from '../../core/src/books/testing/steps';

test('a missing month is put right, and a typed charge that the card lists counts once', async () => {
  const lunch = {
    vendor: 'Fern Cafe',
    amount_cents: 4000,
    date: '2026-02-02',
    payment_method: 'card',
  };
  const owner = await openApp({ rows: { entries: [lunch] } });
  await owner.importFile(card(['02-03', 'TST* FERN CAFE', -48], ['03-20', 'INKLOOM 41', -20]));
  await see('Card is missing January');
  await press('Fill in');
  await press('January: missing');
  await press('Nothing happened this month');
  await see('No month is missing');
  await press('Manage Card');
  await press('Mark as closed');
  await see('When did Card close?');
  await press('Mark as closed');
  await expectStored(owner, 'accounts', [{ empty_months: ['2026-01'], closed_on: '2026-03-20' }]);

  await press('Manage Card');
  await press('Edit');
  await fill('Name', 'Old card');
  await press('Save account');
  await press('Manage Old card');
  await press('See its entries');
  await press(/^Fern Cafe,/);
  await press('Different');
  await screen.findByLabelText('Expenses shown: $0.00');

  await press('Add entry');
  await fill('Amount', '20');
  await fill('Vendor', 'Inkloom');
  await choose('Category', 'Supplies');
  await press('Save');
  await press('Count it once');
  await screen.findByLabelText('Expenses shown: $20.00');

  await press(/^Fern Cafe,/);
  await press('Same money as another entry');
  await press(/^Join with Fern Cafe/);
  await confirm('Join anyway');
  await screen.findByLabelText('Expenses shown: $68.00');
});
