import { randomUUID } from 'node:crypto';

import { live } from '@bookkeeping/core/model';
import { makeRow } from '@bookkeeping/core/testing';

import { PASSWORD, signIn, signUp } from './api-client';
import { formWith } from './uploads';

/** The moment at which screen tests run, unless they choose another. */
export const TEST_NOW = '2026-03-20T16:00:00.000Z';

const ROWS_PER_PUSH = 2_500;

/**
 * An onboarded account, and what another device of its owner can do. `rows` is such as
 * `{ entries: [{ amount_cents: 500 }] }`; whatever a row leaves out gets a sample value.
 */
export async function createOwner(url: string, { now = TEST_NOW, profile = {}, rows = {} } = {}) {
  const { email, userId, ...firstClient } = await signUp(url);
  let api = firstClient;

  // Tests move the clock, which outdates an access token.
  async function call(method: string, path: string, body?: unknown) {
    let answer = await api[method](path, body);
    if (answer.status === 401) answer = await (api = await signIn(url, email))[method](path, body);
    if (answer.status >= 300) throw new Error(`${path}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  async function save(changes) {
    for (const [table, drafts] of Object.entries(changes)) {
      const whole = drafts.map((draft) =>
        makeRow(table, { id: randomUUID(), updated_at: now, ...draft }),
      );
      while (whole.length > 0) {
        const { results } = await call('post', '/sync', {
          changes: { [table]: whole.splice(0, ROWS_PER_PUSH) },
        });
        const rejected = results.filter(({ status }) => status === 'rejected');
        if (rejected.length > 0) throw new Error(JSON.stringify(rejected));
      }
    }
  }

  /** Imports a step such as `checking(['03-02', 'INKLOOM', -20])`. */
  const importFile = ({ import: { account, kind, text } }) =>
    call('post', `/imports?account=${encodeURIComponent(account)}&kind=${kind}`, formWith(text));

  /** A table's live rows, as the server holds them. */
  async function stored(table: string) {
    const found = new Map();
    for (let page = { has_more: true, cursor: '' }; page.has_more;) {
      page = await call(
        'get',
        page.cursor ? `/sync?since=${encodeURIComponent(page.cursor)}` : '/sync',
      );
      for (const row of page.changes[table] ?? []) found.set(row.id, row);
    }
    return live([...found.values()]);
  }

  await save({
    profiles: [{ id: userId, tax_year: Number(now.slice(0, 4)), ...profile }],
    ...rows,
  });
  return { email, password: PASSWORD, userId, call, save, importFile, stored };
}
