import { expect, test } from 'vitest';

import { makeRow } from '../testing';
import { accessAt } from './access';
import { invoiceAllowance } from './invoice-allowance';

const profile = makeRow('profiles', { trial_started_at: '2026-03-01T12:00:00Z' });

test('the trial lasts fourteen days', () => {
  expect(accessAt(profile, '2026-03-01T12:00:00Z')).toEqual({ plan: 'trial', daysLeft: 14 });
  expect(accessAt(profile, '2026-03-15T11:59:59Z')).toEqual({ plan: 'trial', daysLeft: 1 });
  expect(accessAt(profile, '2026-03-15T12:00:00Z')).toEqual({ plan: 'free' });
});

test('Pro ends when it expires', () => {
  const pro = { ...profile, pro_active: true, pro_expires_at: '2026-06-01T00:00:00Z' };
  expect(accessAt(pro, '2026-05-31T00:00:00Z').plan).toBe('pro');
  expect(accessAt(pro, '2026-06-01T00:00:00Z').plan).toBe('free');
});

test('free invoices are counted by the owner’s calendar month', () => {
  const lateOnApril30 = '2026-05-01T03:00:00Z';
  const allowance = invoiceAllowance(profile, [
    makeRow('invoices', { created_at: lateOnApril30 }),
    makeRow('invoices', { created_at: lateOnApril30, deleted_at: lateOnApril30 }),
    makeRow('invoices', { created_at: lateOnApril30, imported: true }),
  ]);
  expect(allowance.left('2026-04-10T12:00:00Z')).toBe(2);
  expect(allowance.left('2026-05-01T12:00:00Z')).toBe(3);
  expect(allowance.left('2026-03-02T12:00:00Z')).toBe(Infinity);
});
