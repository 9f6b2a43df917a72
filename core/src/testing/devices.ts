import {
  LocalBooks,
  SyncEngine,
  type JournalRecord,
  type SyncClock,
  type SyncStorage,
  type SyncTransport,
} from '../sync';

/** A disk that outlives the devices opened on it. Two of them at once are two browser tabs. */
export class MemoryStorage implements SyncStorage {
  records: JournalRecord[] = [];

  async readAfter(position: number) {
    return this.records.filter((record) => record.position > position);
  }

  async append(after: number, texts: string[], { dropEarlier }: { dropEarlier: boolean }) {
    if ((this.records.at(-1)?.position ?? 0) !== after) return false;
    const added = texts.map((text, index) => ({ position: after + index + 1, text }));
    this.records = dropEarlier ? added : [...this.records, ...added];
    return true;
  }
}

/** Time that passes only when a test says so. */
export class ManualClock implements SyncClock {
  private readonly timers = new Set<{ at: number; callback(): void }>();
  private time: number;

  constructor(instant = '2026-03-02T12:00:00.000Z') {
    this.time = Date.parse(instant);
  }

  now = () => this.time;

  setTimer = (callback: () => void, delayMs: number) => {
    const timer = { at: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** How long each timer still has to run. */
  delays = () => [...this.timers].map(({ at }) => at - this.time);

  advance(ms: number): void {
    this.time += ms;
    for (const timer of [...this.timers]) {
      if (timer.at <= this.time && this.timers.delete(timer)) timer.callback();
    }
  }
}

interface DeviceOptions {
  storage?: SyncStorage;
  clock?: SyncClock;
  random?(): number;
  onRefill?(): Promise<void>;
}

/** The real local copy and engine, over memory. */
export async function openDevice(transport: SyncTransport, options: DeviceOptions = {}) {
  const ports = {
    storage: new MemoryStorage(),
    clock: new ManualClock(),
    random: Math.random,
    ...options,
  };
  const books = await LocalBooks.open(ports);
  return { books, engine: new SyncEngine({ ...ports, books, transport }) };
}

/** Numbers from 0 up to 1 that repeat exactly for a seed. */
export function seededRandom(seed: number): () => number {
  let state = Math.imul(seed, 0x9e3779b9) | 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}
