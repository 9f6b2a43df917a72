import { ManualClock, openDevice, type MemoryStorage } from '@bookkeeping/core/testing';

const never = () => new Promise<never>(() => {});

/** An app or a browser tab that can die at any write, and start again from what its disk holds. */
export class SimulatedDevice {
  readonly clock = new ManualClock();
  books;
  engine;
  /** The row that is open in a form. */
  opened;
  private run = { isDead: true, diesAt: undefined as 'before' | 'after' | undefined };

  constructor(
    readonly disk: MemoryStorage,
    private readonly transport,
    private readonly random: () => number,
  ) {}

  get isDead() {
    return this.run.isDead;
  }

  dieAtNextWrite(moment: 'before' | 'after') {
    this.run.diesAt = moment;
  }

  async restart() {
    this.run.isDead = true;
    const run = (this.run = { isDead: false, diesAt: undefined });
    const whileAlive = (call) => (body) => (run.isDead ? never() : call(body));
    const storage = {
      readAfter: whileAlive((position) => this.disk.readAfter(position)),
      append: async (after, texts, options) => {
        const isWritten = !run.isDead && run.diesAt !== 'before';
        const result = isWritten && (await this.disk.append(after, texts, options));
        if (run.diesAt) run.isDead = true;
        return run.isDead ? never() : result;
      },
    };
    const { push, pull, stopWaiting } = this.transport;
    const transport = { push: whileAlive(push), pull: whileAlive(pull), stopWaiting };
    this.opened = undefined;
    Object.assign(
      this,
      await openDevice(transport, { storage, clock: this.clock, random: this.random }),
    );
    this.engine.start();
  }
}
