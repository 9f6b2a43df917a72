import type { Journal } from './journal';
import type { Operation, Progress } from './local-state';
import {
  confirmedRows,
  nextBatch,
  onePushOf,
  planPage,
  planRefusedRefill,
  planResults,
  toChanges,
  type Outgoing,
} from './plan-exchange';
import { FORMAT, requireOwnFormat } from '../format';
import { TransportError, type SyncClock, type SyncTransport } from '../ports';
import type { PullResponse, PushRequest, PushResponse, PushResult, ServerAnswer } from '../wire';

const BATCH_ROWS = 2_500;
const CLOCK_TOLERANCE_MS = 1_000;

export interface ExchangeOptions {
  transport: SyncTransport;
  clock: SyncClock;
  /** Queues the device's files again, for a server that was restored from a backup. */
  onRefill?(): Promise<void>;
}

/** An answer, with how far the server's clock was ahead of the device's when it came. */
type Timed<Answer> = Answer & { clockOffsetMs: number };

const earlier = (a: string | null, b: string | null) => (a && b ? (a < b ? a : b) : null);

const isTooLarge = (error: unknown) => error instanceof TransportError && error.status === 413;

const tooLarge = ({ table, row }: Outgoing): PushResult => ({
  table,
  id: row.id,
  status: 'rejected',
  reason: 'This record is too large for the server. Shorten its text.',
});

/** The calls that sync is made of. A crash or a failure at any point loses nothing. */
export class Exchange {
  private batchRows = BATCH_ROWS;

  constructor(
    private readonly journal: Journal,
    private readonly options: ExchangeOptions,
    private readonly onPage: (page: PullResponse) => void,
  ) {}

  private get progress(): Progress {
    return this.journal.state.progress;
  }

  /** Sends one batch, and gives false if there was nothing to send. */
  async pushBatch(): Promise<boolean> {
    let batch: Outgoing[] = [];
    await this.journal.update((state, position) => {
      const next = onePushOf(nextBatch(state, this.batchRows));
      batch = next;
      const isMarked = next.every(({ savedAt }) => savedAt <= state.progress.sentThrough);
      return isMarked ? [] : [{ op: 'progress', set: { sentThrough: position } }];
    });
    if (batch.length === 0) return false;

    const { cursor, epoch } = this.progress;
    const changes = toChanges(batch);
    try {
      const answer = await this.send({ changes }, batch.length);
      if (this.isRestored(answer)) await this.refill(answer.epoch);
      else {
        // Going back to the cursor fetches again any page that another tab took in meanwhile.
        await this.journal.update((state) => {
          if (state.progress.epoch !== epoch) return [];
          const turn = this.nextTurn(answer, { cursor: earlier(cursor, state.progress.cursor) });
          return [...planResults(state, changes, answer.results), turn];
        });
      }
    } catch (error) {
      if (!isTooLarge(error)) throw error;
      if (batch.length === 1) {
        await this.journal.update((state) => planResults(state, changes, batch.map(tooLarge)));
      }
    }
    return true;
  }

  /** Pulls until nothing is left, fetching each page while the one before it is being stored. */
  async pullAll(): Promise<void> {
    let { turn } = this.progress;
    let page = await this.fetch(this.progress.cursor);
    for (;;) {
      const next = page.has_more ? this.fetch(page.cursor) : undefined;
      next?.catch(() => {});
      if (this.isRestored(page)) await this.refill(page.epoch);
      if (!(await this.takeIn(page, turn++))) return this.pullAll();
      if (!next) return;
      page = await next;
    }
  }

  /** Waits for news. Gives a function that takes it in, and says whether that was all. */
  async listen(seconds: number): Promise<() => Promise<boolean>> {
    const { cursor, turn } = this.progress;
    const page = await this.fetch(cursor, seconds);
    return async () => {
      const isTaken = await this.takeIn(page, turn);
      return !this.isRestored(page) && !(isTaken && page.has_more);
    };
  }

  /** Stores a page with its cursor, unless another answer came after it was asked for. */
  private async takeIn(page: Timed<PullResponse>, turn: number): Promise<boolean> {
    let isCurrent = false;
    await this.journal.update(({ progress }) => {
      isCurrent = progress.turn === turn && !this.isRestored(page);
      const isSameTime = Math.abs(page.clockOffsetMs - progress.clockOffsetMs) < CLOCK_TOLERANCE_MS;
      if (!isCurrent || (page.cursor === progress.cursor && isSameTime)) return [];
      const downloaded = progress.downloaded || !page.has_more;
      return [...planPage(page), this.nextTurn(page, { cursor: page.cursor, downloaded })];
    });
    if (isCurrent) this.onPage(page);
    return isCurrent;
  }

  /** The new epoch is stored last, so a refill that is cut short starts over. */
  private async refill(epoch: string): Promise<void> {
    const { turn } = this.progress;
    const rows = confirmedRows(this.journal.state);
    const rejected: PushResult[] = [];
    while (rows.length > 0) {
      const batch = onePushOf(rows.slice(0, this.batchRows));
      try {
        const answer = await this.send({ changes: toChanges(batch), refill: true }, batch.length);
        if (answer.epoch !== epoch) return;
        rejected.push(...answer.results.filter(({ status }) => status === 'rejected'));
      } catch (error) {
        if (!isTooLarge(error)) throw error;
        if (batch.length > 1) continue;
        rejected.push(...batch.map(tooLarge));
      }
      rows.splice(0, batch.length);
    }
    await this.options.onRefill?.();
    await this.journal.update((state) => {
      if (state.progress.turn !== turn) return [];
      const set = { epoch, cursor: null, turn: turn + 1 };
      return [...planRefusedRefill(state, rejected), { op: 'progress', set }];
    });
  }

  /** Batches shrink after a failure, so that a slow link or a strict proxy cannot stop sync. */
  private async send(request: PushRequest, rows: number): Promise<Timed<PushResponse>> {
    try {
      const answer = this.timed(await this.options.transport.push({ ...request, format: FORMAT }));
      this.batchRows = Math.min(BATCH_ROWS, Math.ceil(this.batchRows * 1.25));
      return answer;
    } catch (error) {
      this.batchRows = Math.ceil(rows / 2);
      throw error;
    }
  }

  private async fetch(since: string | null, wait?: number): Promise<Timed<PullResponse>> {
    const query = { since: since ?? undefined, wait, packed: true, format: FORMAT };
    return this.timed(await this.options.transport.pull(query));
  }

  private timed<Answer extends ServerAnswer>(answer: Answer): Timed<Answer> {
    requireOwnFormat(answer.format);
    const clockOffsetMs = Date.parse(answer.server_time) - this.options.clock.now();
    return { ...answer, clockOffsetMs };
  }

  private isRestored({ epoch }: ServerAnswer): boolean {
    return this.progress.epoch !== null && this.progress.epoch !== epoch;
  }

  private nextTurn(answer: Timed<ServerAnswer>, more: Partial<Progress>): Operation {
    const { epoch, clockOffsetMs } = answer;
    return { op: 'progress', set: { ...more, epoch, clockOffsetMs, turn: this.progress.turn + 1 } };
  }
}
