import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { MINUTE_MS } from '../src/clock';
import { newEmail, PASSWORD, signedInClient, startTestServer, type TestServer } from '../testing';

const WRONG = { error: { code: 'wrong_credentials', message: 'Wrong email or code' } };

let server: TestServer;
beforeAll(
  async () =>
    void (server = await startTestServer({ mail: true, settings: { TRUST_PROXY: 'true' } })),
);
afterAll(() => server.stop());

const logIn = (email, password = PASSWORD) => server.post('/auth/login', { email, password });
const logInFrom = (address, email, password) =>
  server.post('/auth/login', { email, password }, { 'x-forwarded-for': address });
const verify = (email, code, more = {}) =>
  server.post('/auth/code/verify', { email, code, ...more });
const refusal = ({ status, body }) => `${status} ${body.error?.code}`;
const other = (code) => (code === '000000' ? '000001' : '000000');
const times = (count, call) => Promise.all(Array.from({ length: count }, call));
const statuses = (answers) => answers.map(({ status }) => status).sort();

describe('with a password', () => {
  test('an email is one account, however it is typed', async () => {
    const user = await server.signUp(' Dana@Example.com ');

    expect((await logIn('dana@EXAMPLE.com')).body).toEqual({
      access_token: expect.any(String),
      refresh_token: expect.any(String),
      user_id: user.userId,
    });
    const again = await server.post('/auth/signup', {
      email: 'DANA@example.com',
      password: PASSWORD,
    });
    expect([again.status, again.body.error.code]).toEqual([409, 'email_taken']);
  });

  test('sign-ups at once make one account', async () => {
    const email = newEmail();
    const answers = await times(3, () =>
      server.post('/auth/signup', { email, password: PASSWORD }),
    );
    expect(statuses(answers)).toEqual([200, 409, 409]);
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const { email } = await server.signUp();
    expect(await logIn(email, 'not the password')).toMatchObject({ status: 401, body: WRONG });
    expect(await logIn(newEmail())).toMatchObject({ status: 401, body: WRONG });
  });

  test('a short password is refused with the reason', async () => {
    const { body } = await server.post('/auth/signup', { email: newEmail(), password: 'short' });
    expect(body.error.message).toBe('password: Use at least 8 characters');
  });

  test('an accent matches in either of its spellings', async () => {
    const { email } = await server.signUp(newEmail(), 'caf\u00e9 au lait');
    expect((await logIn(email, 'cafe\u0301 au lait')).status).toBe(200);
  });

  test('ten wrong passwords pause that account alone, for a while', async () => {
    const [{ email }, bystander] = [await server.signUp(), await server.signUp()];
    const guesses = await times(12, () => logIn(email, 'a wrong guess'));

    expect(statuses(guesses)).toEqual([...Array(10).fill(401), 429, 429]);
    expect((await logIn(email)).status).toBe(429);
    expect((await logIn(bystander.email)).status).toBe(200);
    server.advanceClock(16 * MINUTE_MS);
    expect((await logIn(email)).status).toBe(200);
  });

  test('one stranger’s guesses do not pause the owner, and many strangers’ are limited together', async () => {
    const user = await server.signUp();
    const guessFrom = (host) =>
      times(10, () => logInFrom(`192.0.2.${host}`, user.email, 'a guess'));
    await guessFrom(1);
    expect((await logIn(user.email)).status).toBe(200);

    for (const host of [2, 3, 4, 5]) await guessFrom(host);
    expect((await logInFrom('192.0.2.6', user.email, PASSWORD)).status).toBe(429);
    const change = { current_password: PASSWORD, password: 'a new password' };
    expect((await user.put('/account/password', change)).status).toBe(200);
  });

  test('passwords, codes and refresh tokens are stored only as hashes', async () => {
    const user = await server.signUp();
    const code = await server.mailedCode(user.email);
    const tables = ['users', 'refresh_tokens', 'one_time_codes'];
    const read = (table) => server.context.db.selectFrom(table).selectAll().execute();
    const stored = JSON.stringify(await Promise.all(tables.map(read)));

    expect(stored).toContain('$argon2id$');
    for (const secret of [PASSWORD, user.tokens.refresh_token.slice(-20), `"${code}"`]) {
      expect(stored).not.toContain(secret);
    }
  });
});

describe('with a code', () => {
  test('a new email gets a confirmed account, and the code works once', async () => {
    const email = newEmail();
    const code = await server.mailedCode(email);
    const answers = await times(3, () => verify(email, `${code.slice(0, 3)} ${code.slice(3)}`));

    expect(statuses(answers)).toEqual([200, 401, 401]);
    const user = signedInClient(server.url, answers.find(({ status }) => status === 200).body);
    expect((await user.get('/account')).body).toMatchObject({
      email,
      email_confirmed: true,
      has_password: false,
    });
  });

  test('a code expires, and belongs to its own email', async () => {
    const email = newEmail();
    const code = await server.mailedCode(email);
    expect((await verify(newEmail(), code)).body).toEqual(WRONG);
    server.advanceClock(11 * MINUTE_MS);
    expect((await verify(email, code)).body).toEqual(WRONG);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const email = newEmail();
    const code = await server.mailedCode(email);
    await times(tries, () => verify(email, other(code)));
    expect((await verify(email, code)).status).toBe(status);
  });

  test('guesses at short codes run out, and the owner then gets in by a long one', async () => {
    const email = newEmail();
    let short;
    for (const tries of [5, 5, 5, 5, 4, 1]) {
      short = await server.mailedCode(email);
      await times(tries, () => verify(email, other(short)));
    }
    expect((await verify(email, short)).status).toBe(429);

    const long = await server.mailedCode(email);
    expect(long).toHaveLength(16);
    await times(30, () => verify(email, '0'.repeat(16)));
    await server.mailedCode(email);
    expect((await verify(email, long)).status).toBe(200);
  });

  test('one address is sent ten codes an hour at most, and the last works all that hour', async () => {
    const email = newEmail();
    const request = () => server.post('/auth/code/request', { email });
    expect(statuses(await times(9, request))).toEqual(Array(9).fill(202));
    const last = await server.mailedCode(email);
    await times(10, () => verify(email, '000000'));

    server.advanceClock(58 * MINUTE_MS);
    expect(refusal(await request())).toBe('429 too_many_codes');
    expect((await verify(email, last)).status).toBe(200);
  });

  test.each([
    ['is sent replaces', 0, 202, 401],
    ['cannot be sent leaves', 451, 424, 200],
  ])('a new code that %s the one before it', async (_case, smtpStatus, requested, verified) => {
    const email = newEmail();
    const code = await server.mailedCode(email);
    server.mailServer.refusalOf = (to) => (to === email ? smtpStatus : 0);

    expect((await server.post('/auth/code/request', { email })).status).toBe(requested);
    expect((await verify(email, code)).status).toBe(verified);
  });

  test('whoever knows an unconfirmed account’s password keeps it, and their devices', async () => {
    const user = await server.signUp();
    const code = await server.mailedCode(user.email);
    const withPassword = (password) =>
      verify(user.email, code, { ask_for_password: true, password });

    expect(refusal(await withPassword(undefined))).toBe('409 password_needed');
    for (let typo = 0; typo < 6; typo++) {
      expect(refusal(await withPassword('not the password'))).toBe('403 wrong_password');
    }
    expect((await withPassword(PASSWORD)).body.user_id).toBe(user.userId);
    expect((await user.get('/account')).body.email_confirmed).toBe(true);
    expect((await logIn(user.email)).status).toBe(200);
    expect((await withPassword(PASSWORD)).body).toEqual(WRONG);
  });

  test('a reset makes no account, and says so only to someone with the code', async () => {
    const email = newEmail();
    const code = await server.mailedCode(email);
    const reset = (given) =>
      server.post('/auth/password/reset', { email, code: given, password: PASSWORD });

    expect((await reset(other(code))).body).toEqual(WRONG);
    expect(refusal(await reset(code))).toBe('404 no_account');
    expect((await logIn(email)).status).toBe(401);
  });

  test("signing up with someone else's email gives no lasting access", async () => {
    const squatter = await server.signUp();
    const { email, tokens } = squatter;
    const owner = await verify(email, await server.mailedCode(email));

    expect(owner.body.user_id).toBe(squatter.userId);
    expect((await squatter.get('/account')).status).toBe(401);
    expect((await server.post('/auth/refresh', tokens)).status).toBe(401);
    expect((await logIn(email)).status).toBe(401);
  });

  test('a confirmed account keeps its password and devices', async () => {
    const user = await server.signUp();
    await user.post('/account/email/confirm', { code: await server.mailedCode(user.email) });

    expect((await verify(user.email, await server.mailedCode(user.email))).status).toBe(200);
    expect((await user.get('/account')).status).toBe(200);
    expect((await logIn(user.email)).status).toBe(200);
  });

  test('a reset replaces the password, ends a pause and signs out every device', async () => {
    const user = await server.signUp();
    const { email } = user;
    await user.post('/account/email/confirm', { code: await server.mailedCode(email) });
    await times(10, () => logIn(email, 'I forgot it'));
    const code = await server.mailedCode(email);
    const reset = (given) =>
      server.post('/auth/password/reset', { email, code: given, password: 'a new password' });

    expect((await reset(other(code))).body).toEqual(WRONG);
    expect((await reset(code)).body.user_id).toBe(user.userId);
    expect((await user.get('/account')).status).toBe(401);
    expect((await logIn(email)).status).toBe(401);
    expect((await logIn(email, 'a new password')).status).toBe(200);
  });
});

test('with sign-ups closed, no way makes an account, and every way into one stays open', async () => {
  const closed = await startTestServer({
    settings: {
      ALLOW_SIGN_UPS: 'false',
      DATA_DIR: server.context.config.dataDir,
      DATABASE_URL: server.context.config.databaseUrl,
    },
  });
  onTestFinished(closed.stop);
  const byCode = async (email) =>
    closed.post('/auth/code/verify', { email, code: await closed.mailedCode(email) });
  const signUp = await closed.post('/auth/signup', { email: newEmail(), password: PASSWORD });
  expect([signUp, await byCode(newEmail())].map(refusal)).toEqual(
    Array(2).fill('403 sign_ups_closed'),
  );

  const { email, userId } = await server.signUp();
  expect((await closed.signIn(email)).userId).toBe(userId);
  expect((await byCode(email)).body.user_id).toBe(userId);
});
