import forge from 'node-forge';
import { generateKeyPairSync } from 'node:crypto';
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

/** A new key and a self-signed certificate for 127.0.0.1. */
export function loopbackCertificate() {
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({
    type: 'pkcs1',
    format: 'pem',
  });
  const privateKey = forge.pki.privateKeyFromPem(key);
  const certificate = forge.pki.createCertificate();
  const name = [{ name: 'commonName', value: 'Test mail server' }];
  certificate.publicKey = forge.pki.setRsaPublicKey(privateKey.n, privateKey.e);
  certificate.validity.notAfter = new Date(Date.now() + 86_400_000);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }]);
  certificate.sign(privateKey, forge.md.sha256.create());
  return { key, cert: forge.pki.certificateToPem(certificate) };
}

/** A real SMTP server on loopback. It hands over what it receives, and answers when that is done. */
export async function startSmtpServer(onMail: (mail: ReceivedMail) => unknown, options = {}) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, _session, done) {
      await onMail(readMail(await text(stream)));
      done();
    },
    ...options,
  });
  // Some callers rightly hang up, as on a certificate that they do not trust.
  smtp.on('error', () => {});
  const sockets = new Set();
  smtp.server.on('connection', (socket) => sockets.add(socket));
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    hangUp: () => sockets.forEach((socket) => socket.destroy()),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
