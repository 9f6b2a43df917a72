import { act } from '@testing-library/react-native';

import { formWith } from '@bookkeeping/backend/uploads';

import {
  choose,
  confirm,
  expectStored,
  fill,
  openApp,
  press,
  pressOption,
  screen,
  see,
  setOnline,
  turnOn,
  visit,
  within,
  tick,
} from './support';

async function openWith(lines, path = '/review') {
  const owner = await openApp({ profile: { income_tax_rate: 22 } });
  const statement = ['Date,Description,Amount', ...lines].join('\n');
  await owner.call('post', '/imports?account=Checking&kind=bank&use=mixed', formWith(statement));
  visit(path);
  return owner;
}

const screenAround = (view) => (view.type === 'RNSScreen' ? view : screenAround(view.parent));

/** Drags the row that shows `title` sideways, as a finger would. */
async function swipe(title, dx) {
  await see(title);
  const row = screen.getAllByTestId('swipe').find((each) => within(each).queryByText(title));
  // RNSScreenStack.mm gives this swipe to the back gesture of iOS 26, and cancels the app's touches.
  if (dx > 0 && screenAround(row).props.fullScreenSwipeEnabled !== 'false') {
    throw new Error('The swipe would leave the screen');
  }
  const { props } = row;
  const touch = (previousPageX, currentPageX, time) => ({
    nativeEvent: { touches: [] },
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: time,
      touchBank: [
        {
          touchActive: true,
          previousPageX,
          currentPageX,
          previousPageY: 0,
          currentPageY: 0,
          currentTimeStamp: time,
        },
      ],
    },
  });
  await act(async () => {
    props.onResponderGrant(touch(0, 0, 1));
    props.onResponderMove(touch(0, dx, 2));
    props.onResponderRelease(touch(dx, dx, 3));
  });
}

test('offline, the pass leads from who paid to a net profit with the home office', async () => {
  const owner = await openWith([
    '2026-01-02,ACH DEPOSIT FERN STUDIO,6000.00',
    '2026-02-20,ACH DEPOSIT FERN STUDIO,4000.00',
    '2026-01-05,MOBILE DEPOSIT,2200.00',
    '2026-02-24,MOBILE DEPOSIT,1800.00',
    '2026-01-15,IRS USATAXPYMT,-900.00',
    '2026-03-16,FRANCHISE TAX BO PAYMENTS,-300.00',
    '2026-02-02,ADOBE *CREATIVE CLOUD,-70.00',
    '2026-02-03,DROPBOX,-12.00',
    '2026-02-01,APPFOLIO RENT WEB PMTS,-2000.00',
    '2026-02-06,AMAZON MKTPL*EVHR,-30.00',
    '2026-02-09,AMAZON MKTPL*KXEY,-45.00',
  ]);
  await see('$0 of $17,357 sorted');
  setOnline(false);

  await press('Who paid? Mobile Deposit');
  await fill('Search', 'Echo Arts');
  await press('Add “Echo Arts”');
  await press('Accept 1 suggestion');
  await press('Other: $300.00 on Mar 16, 2026');
  await pressOption('Q2');
  await press('Confirm tax payment');
  await see('Counted toward Q2 2026');
  await press('Undo');
  await press('Yes: $300.00 on Mar 16, 2026');
  await see('Counted toward Q1 2026');
  await press('Record 1 payment');

  await swipe('Dropbox', 40);
  await swipe('Dropbox', -120);
  await see('Filed 1 row as Personal');
  await swipe('Adobe', 120);
  await see('Home, health, phone and car');
  await press('Undo');
  await see('What looks like business');
  await press('Accept 1 suggestion');
  await see('Home, health, phone and car');
  await press('Accept 1 suggestion');

  await fill('Size of the office', '150');
  await press('Deduct my office');
  await see('Enter its size');
  await fill('Size of the whole home', '750');
  await press('Deduct my office');

  await press(/Amazon/);
  await tick(/Feb 6/);
  await press('File 1 row');
  await see('Filed 1 row as Supplies');
  await press('Everything else is personal');
  await see('$13,500.00');

  setOnline(true);
  await expectStored(
    owner,
    'tax_payments',
    expect.arrayContaining([
      expect.objectContaining({ authority: 'federal', tax_year: 2025, quarter: 4 }),
      expect.objectContaining({ authority: 'CA', tax_year: 2026, quarter: 1 }),
    ]),
  );
});

test('a rule is made in review, shows what it files later, and is replaced by its twin', async () => {
  const owner = await openWith(['2026-01-02,VERIZON WIRELESS,-80.00']);
  await press(/^Verizon/);
  await fill('Business share', '60');
  await turnOn('Always file Verizon this way');
  await press('File 1 row');
  await see('Everything is sorted');

  const later =
    'Date,Description,Amount\n2026-02-02,VERIZON WIRELESS,-80\n2026-03-02,VERIZON WIRELESS,-90';
  await owner.call('post', '/imports?account=Checking&kind=bank', formWith(later));
  await press(/Your rules filed 2 rows/);
  await press('2 rows filed by Verizon');
  await tick(/Mar 2/);
  await press('Personal');
  await see('1 row');

  await press('New rule');
  await fill('Vendor or payer contains', 'VERIZON');
  await choose('Category', 'Office expenses');
  await press('Save rule');
  await see('Rule saved');
  expect(screen.getAllByText(/^verizon$/i)).toHaveLength(1);
});

test('income with no client leads to one, and two spellings merge', async () => {
  await openWith(
    ['2026-01-02,ACH DEPOSIT FERN STUDIO,1500.00', '2026-02-02,ACH DEPOSIT PELLAM HOLDINGS,900.00'],
    '/clients',
  );
  await see('$2,400.00 of income has no client');
  await press('Say who paid');
  await press('Add as a client: Fern Studio');
  await see('Counted 1 payment for Fern Studio');
  await press('Add as a client: Pellam Holdings');
  await see('Counted 1 payment for Pellam Holdings');

  await press(/^Pellam Holdings/);
  await press('Merge into another client');
  await pressOption('Fern Studio');
  await confirm('Merge');
  await see('1 client should send you a 1099-NEC');
  expect(await see('$2,400.00')).toHaveLength(2);
});
