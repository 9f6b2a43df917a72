import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to?: string;
  code?: string;
  raw: string;
}

export const readMail = (raw: string): ReceivedMail => ({
  to: /^To: (\S+)/m.exec(raw)?.[1],
  code: /Your code is (\d+)/.exec(raw)?.[1],
  raw,
});

/** A real SMTP server on loopback that hands over what it receives. */
export async function startSmtpServer(onMail: (mail: ReceivedMail) => void) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      onMail(readMail(await text(stream)));
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
