// Every screen and sheet of the app, and how to reach each from a link.
import { CATEGORY_IDS } from '@bookkeeping/core/books';
import { card } from '@bookkeeping/core/books/testing';
import { makeRow } from '@bookkeeping/core/testing';

import { csvFile, upload } from './files';
import { button, field, option, text } from './page';

const client = makeRow('clients', { name: 'Fern Co' });
const expense = makeRow('entries', { vendor: 'Paper Depot', rev: 'first' });
const trip = makeRow('trips', { purpose: 'Site visit' });
const invoice = makeRow('invoices', {
  client_id: client.id,
  status: 'sent',
  lines: [{ description: 'Design', qty: 2, unit_cents: 9_500 }],
});
const toReview = (vendor) => ({
  vendor,
  category_id: CATEGORY_IDS.uncategorizedExpense,
  reviewed: false,
});

/** Books in which no stop of the tour is empty. */
export const TOUR_ROWS = {
  clients: [client],
  trips: [trip],
  invoices: [invoice],
  rules: [{}],
  received_forms: [{}],
  tax_payments: [{ date: '2026-03-10' }],
  tax_years: [{ state: 'CA' }],
  entries: [
    expense,
    { type: 'income', amount_cents: 900_000, category_id: CATEGORY_IDS.clientWork },
    { vendor: 'Old order', deleted_at: '2026-03-02T12:00:00.000Z' },
    { vendor: 'Bram Ostrevale', amount_cents: 200_000, category_id: CATEGORY_IDS.contractors },
    toReview('Adobe'),
    toReview('IRS'),
  ],
};

const press = (name) => (page) => button(page, name).first().click();
const pick = (name) => (page) => option(page, name).click();
const tap = (words) => (page) => text(page, words).first().click();
const type = (label, value) => (page) => field(page, label).fill(value);
const see = (words) => (page) => text(page, words).first().waitFor();
const seeDialog = (page) => page.getByRole('dialog').last().waitFor();
const open = (name) => [press(name), seeDialog];

const givePaths =
  (name, ...paths) =>
  (page) =>
    upload(page, name, paths);
const PDF = 'core/src/files/pdf/fixtures/statements/amex.pdf';
const OLD_BOOKS = 'core/src/files/statements/fixtures/quickbooks_self_employed.csv';
const give = (name, csv) => (page) => upload(page, name, csvFile(csv));
const STATEMENT = 'Date,Description,Amount\n03/02/2026,INKLOOM,-19.99\n03/15/2026,PAPER SHOP,abc';
const INVOICES = 'Client,Date,Amount,Status\nTarn Books,03/14/2026,450.00,Paid\nMoss,soon,1,Sent';

async function editOnTwoDevices(_page, owner) {
  for (const amount_cents of [500, 600]) {
    await owner.save({
      entries: [{ ...expense, amount_cents, rev: `r${amount_cents}`, revs: ['first'] }],
    });
  }
}

const importCard = (_page, owner) => owner.importFile(card([expense.date, 'PAPER DEPOT', -1.2]));

const askForCode = [type('Email', 'new@example.com'), press('Send code'), see('Enter your code')];
const signUp = [
  press('Create an account'),
  (page) => field(page, 'Email').fill(`${crypto.randomUUID()}@example.com`),
  type('Password', 'a long password'),
  press('Create account'),
  see('Set up your books'),
];

/** Each stop is a link and then steps, which are given the page and the owner. */
export const SIGNED_OUT_TOUR = {
  'signing in': {
    'sign in': ['/'],
    'sign up with errors': ['/', press('Create an account'), press('Create account')],
    code: ['/', press('Use a one-time code')],
    reset: ['/', press('Forgot password?'), ...askForCode],
  },
  onboarding: {
    onboarding: ['/', ...signUp],
    'onboarding step': [
      '/',
      type('Business name', 'Studio'),
      press('Continue'),
      see('Where you live'),
    ],
  },
};

export const TOUR = {
  home: {
    home: ['/'],
    ring: ['/', ...open(/^Margin:/)],
    'confirm email': ['/', ...open('Confirm')],
    more: ['/more'],
    scan: ['/scan'],
    'several receipts': ['/scan', givePaths('Choose PDFs', PDF, PDF), see('To check')],
  },
  entries: {
    entries: ['/entries'],
    'date filter': ['/entries', ...open(/^Dates? filter/)],
    trash: ['/entries/trash'],
  },
  'entry form': {
    'new entry': ['/entries/new', press('Split into parts')],
    'category picker': ['/entries/new', ...open(/^Category:/)],
    history: [`/entries/${expense.id}`, press('History'), see('Created')],
    'delete entry': [`/entries/${expense.id}`, ...open('Delete entry')],
  },
  accounts: {
    'before you pay': ['/', importCard, see('Before you pay')],
    accounts: ['/accounts', see('Import what is missing')],
    'manage account': ['/accounts', ...open('Manage Card')],
    'same money': [`/entries/${expense.id}`, see('Where it comes from')],
  },
  importing: {
    import: ['/import'],
    'import change': ['/import', givePaths('Choose files', PDF), ...open(/^Change/)],
    'moving in': ['/import', givePaths('Choose files', OLD_BOOKS), see('Match your categories')],
    'import preview': ['/import', give('Choose files', STATEMENT), see(/^Line 3/)],
    review: ['/review'],
    'review vendor': ['/review', pick('Business'), tap('Adobe'), seeDialog],
    'review tax payment': ['/review', tap('IRS'), seeDialog],
    'review search': ['/review', press('Find a row')],
  },
  invoices: {
    invoices: ['/invoices'],
    invoice: [`/invoices/${invoice.id}`],
    'mark paid': [`/invoices/${invoice.id}`, ...open('Mark paid')],
    reminder: [`/invoices/${invoice.id}/remind`],
    'invoice details': ['/settings/invoice-details'],
    'edit invoice': [`/invoices/${invoice.id}/edit`, pick('Monthly')],
    preview: [
      `/invoices/${invoice.id}/preview`,
      (page) => page.getByTitle('Invoice PDF').waitFor(),
    ],
  },
  clients: {
    'new invoice with errors': ['/invoices/new', press(/^Save/)],
    'invoice import': [
      '/invoices/import',
      give('Choose a CSV or XLSX file', INVOICES),
      see(/^Line 3/),
    ],
    clients: ['/clients'],
    'edit client': ['/clients', ...open(/Fern Co/)],
  },
  taxes: {
    taxes: ['/taxes'],
    'record payment': ['/taxes', ...open('Record payment')],
    'lower tax': ['/taxes/lower'],
    refine: ['/taxes/refine?open=premiums', pick('Work it out for me'), pick('Deductions')],
  },
  trips: {
    trips: ['/trips'],
    trip: [`/trips/${trip.id}`],
    'start a shift': ['/trips', ...open('Start a shift')],
    vehicle: ['/trips', ...open(/Your vehicle/)],
    'import trips': ['/trips/import'],
  },
  reports: {
    planner: ['/planner'],
    goals: ['/planner', ...open(/goals$/)],
    reports: ['/reports'],
    'mileage report': ['/reports', pick('Mileage')],
    'report period': ['/reports', ...open(/^Period:/)],
  },
  'year end': {
    finish: ['/finish'],
    '1099s received': ['/finish/received'],
    'record a 1099': ['/finish/received', ...open('Record a 1099')],
    '1099s to send': ['/finish/to-send'],
  },
  settings: {
    settings: ['/settings'],
    profile: ['/settings/profile'],
    categories: ['/settings/categories'],
    'new category': ['/settings/categories', ...open('Add category')],
  },
  rules: {
    rules: ['/settings/rules'],
    'new rule': ['/settings/rules', ...open('New rule')],
  },
  account: {
    subscription: ['/upgrade'],
    export: ['/settings/export'],
    privacy: ['/settings/privacy'],
    password: ['/settings/password', see('New password')],
    'delete account': ['/settings/delete-account'],
  },
  sync: {
    sync: ['/settings/sync', editOnTwoDevices, see(/Compare the two versions/)],
    conflict: ['/settings/sync', press(/Compare the two versions/), see('Differs')],
  },
};

export async function goToStop(page, [path, ...steps], owner) {
  await page.goto(path);
  await page.getByRole('heading', { level: 1 }).filter({ hasNotText: 'Not found' }).waitFor();
  for (const step of steps) await step(page, owner);
}
