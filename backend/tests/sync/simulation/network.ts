import { setImmediate as everythingSettles } from 'node:timers/promises';

import { TransportError } from '@bookkeeping/core/sync';

const lost = () => new TransportError('Lost on the way');

/** Holds every request and reply until the history says what becomes of it. */
export class Network {
  messages = [];

  constructor(private readonly server) {}

  transport() {
    const call = (method: string) => (body) =>
      new Promise((resolve, reject) => {
        const isHeld = Boolean(body.wait);
        this.messages.push({
          method,
          isHeld,
          send: () => this.server[method](body),
          resolve,
          reject,
        });
      });
    return { push: call('push'), pull: call('pull'), stopWaiting() {} };
  }

  /** Moves a request to the server, or its reply to the device. */
  async deliver(message) {
    if (!message.reply) message.reply = await message.send();
    else this.take(message).resolve(message.reply);
    await everythingSettles();
  }

  drop(message) {
    this.take(message).reject(lost());
  }

  /** The copy may reach the server long after the device has given up. */
  duplicate({ send }) {
    this.messages.push({ send, resolve() {}, reject() {} });
  }

  dropReplies() {
    for (const message of this.messages.filter(({ reply }) => reply)) this.drop(message);
  }

  /** Delivers all but the calls that wait for news. */
  async drain(isDue = (_message) => true) {
    await everythingSettles();
    for (let steps = 0; steps < 10_000; steps++) {
      const next = this.messages.find((message) => !message.isHeld && isDue(message));
      if (!next) return;
      await this.deliver(next);
    }
    throw new Error('The devices never stop calling');
  }

  /** The pushes on their way reach the server, and their replies come only after `meanwhile`. */
  async whileRepliesWait(meanwhile: () => Promise<void>) {
    const pushes = this.messages.filter(({ method }) => method === 'push');
    for (const push of pushes) this.take(push).reply ??= await push.send();
    await meanwhile();
    this.messages.unshift(...pushes);
  }

  private take(message) {
    this.messages.splice(this.messages.indexOf(message), 1);
    return message;
  }
}
