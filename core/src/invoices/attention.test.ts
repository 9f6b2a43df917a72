import { describe, expect, test } from 'vitest';

import { makeRow } from '../testing';
import { overdueSummary, stuckRepeats } from './attention';
import { mailtoLink, reminderLetter } from './letters';
import { shownAmountOf, owedCents } from './status';

describe('late invoices', () => {
  const client = makeRow('clients', { name: 'Fern & Co', email: 'ap+1@example.org' });
  const late = (due_date, fields) =>
    makeRow('invoices', { status: 'sent', total_cents: 100_000, due_date, ...fields });
  const partPaid = { ...late('2026-03-05', { client_id: client.id }), paid_cents: 40_000 };
  const summary = (...invoices) => overdueSummary(invoices, [client], '2026-03-10')?.text;

  test('are named in one line, by their balances', () => {
    expect([shownAmountOf(partPaid), owedCents([partPaid])]).toEqual([60_000, 60_000]);
    expect(summary(late('2026-03-10'))).toBeUndefined();
    expect(summary(partPaid)).toBe('Fern & Co owes $600.00, 5 days overdue');
    expect(summary(late('2026-03-08'), partPaid)).toBe(
      'Fern & Co and 1 other owe $1,600.00 on 2 overdue invoices',
    );
  });

  test('get a reminder that reaches the mail app whole', () => {
    const letter = reminderLetter(
      { invoice: partPaid, client, profile: makeRow('profiles') },
      '2026-03-10',
    );
    expect(letter.text).toMatch(/Fern & Co.*5 days ago.*\$400\.00 paid.*balance is \$600\.00/s);
    const [to, subject, body] = mailtoLink(client.email, letter)
      .split(/[?&]/)
      .map(decodeURIComponent);
    expect([to, subject, body.replaceAll('\r', '')]).toEqual([
      'mailto:ap+1@example.org',
      `subject=${letter.subject}`,
      `body=${letter.text}`,
    ]);
  });
});

test('a repeat that is held by the free limit, or was not mailed, is named', () => {
  const source = makeRow('invoices', { number: '7', status: 'paid', next_run: '2026-03-10' });
  const unmailed = makeRow('invoices', { number: '8', status: 'sent', email_problem: 'refused' });
  const said = (invoices, left) => stuckRepeats(invoices, '2026-03-10', left)?.text;

  expect(said([source], 1)).toBeUndefined();
  expect(said([source, unmailed], 1)).toBe('Invoice 8: Not emailed.');
  expect(said([source, unmailed], 0)).toBe(
    'Invoice 7: The repeat for Mar 10, 2026 is waiting. 1 more repeat needs a look.',
  );
});
