import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { MINUTE_MS } from '../src/clock';
import { newEmail, PASSWORD, signedInClient, startTestServer, type TestServer } from '../testing';

const WRONG = { error: { code: 'wrong_credentials', message: 'Wrong email or code' } };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ mail: true })));
afterAll(() => server.stop());

const logIn = (email, password = PASSWORD) => server.post('/auth/login', { email, password });
const verify = (email, code) => server.post('/auth/code/verify', { email, code });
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

  test('asking for new codes does not give endless guesses', async () => {
    const email = newEmail();
    for (let round = 0; round < 5; round++) {
      const code = await server.mailedCode(email);
      await times(5, () => verify(email, other(code)));
    }
    expect((await verify(email, await server.mailedCode(email))).status).toBe(429);
  });

  test('one address is sent ten codes an hour at most', async () => {
    const email = newEmail();
    const answers = await times(11, () => server.post('/auth/code/request', { email }));
    expect(statuses(answers)).toEqual([...Array(10).fill(202), 429]);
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
