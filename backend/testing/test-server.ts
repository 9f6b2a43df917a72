import { apiClient, signIn, signUp } from './api-client';
import { readMail, startSmtpServer, type ReceivedMail } from './mailbox';
import { createTestStorage } from './test-storage';
import { readConfig } from '../src/config';
import { runJobs } from '../src/jobs';
import { startServer } from '../src/server';

export interface TestServerOptions {
  /** The instant at which the server's clock starts. It runs on from there. */
  now?: string;
  webDir?: string;
  /** Sends mail through a real SMTP server. Otherwise the inbox reads the server's console. */
  mail?: boolean;
  /** Settings as the environment would give them. */
  settings?: Record<string, string>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real backend in this process, on a free port, with storage of its own and no scheduler. */
export async function startTestServer({ now, webDir, mail, settings }: TestServerOptions = {}) {
  const inbox: ReceivedMail[] = [];
  const logLines: string[] = [];
  const storage = await createTestStorage();
  /** A test may replace the first two: with a status for an address, and with what precedes the answer. */
  const mailServer = { refusalOf: (_to) => 0, onTaken: () => {}, hangUp: () => smtp.hangUp() };
  const smtp = !mail
    ? undefined
    : await startSmtpServer((received) => (inbox.push(received), mailServer.onTaken()), {
        onRcptTo({ address }, _session, done) {
          const responseCode = mailServer.refusalOf(address);
          done(responseCode ? Object.assign(new Error('Refused'), { responseCode }) : null);
        },
      });

  let offset = 0;
  const setNow = (instant: string | Date) => void (offset = +new Date(instant) - Date.now());
  if (now) setNow(now);

  function write(text: string) {
    if (text.startsWith('To: ')) inbox.push(readMail(text));
    else logLines.push(text);
    if (text.startsWith('{"level":"error"')) process.stderr.write(text);
  }

  const config = readConfig({
    PORT: '0',
    AUTH_RATE_LIMIT: '100000',
    SMTP_URL: smtp?.url,
    WEB_DIR: webDir,
    ...storage.settings,
    ...settings,
  });
  const clock = () => new Date(Date.now() + offset);
  const { url, context, stop } = await startServer(config, { clock, output: { write } });

  /** Asks for a one-time code, and reads it from the mail. */
  async function mailedCode(email: string) {
    await apiClient(url).post('/auth/code/request', { email });
    return inbox.findLast(({ to }) => to === email).code;
  }

  return {
    ...apiClient(url),
    url,
    context,
    logLines,
    setNow,
    advanceClock: (ms: number) => void (offset += ms),
    inbox: () => inbox,
    mailedCode,
    confirmEmail: async (user) =>
      user.post('/account/email/confirm', { code: await mailedCode(user.email) }),
    mailServer,
    signUp: (email?: string, password?: string) => signUp(url, email, password),
    signIn: (email: string, password?: string) => signIn(url, email, password),
    async runDailyJobs() {
      const failed = await runJobs(context);
      if (failed.length > 0) throw new Error(`Jobs failed: ${failed.join(', ')}`);
    },
    async stop() {
      await stop();
      await smtp?.stop();
      await storage.remove();
    },
  };
}
