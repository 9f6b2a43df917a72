import type { Pace } from '../../model';
import { chunksOf } from '../chunks';
import {
  LocalState,
  ROWS_PER_OPERATION,
  type Operation,
  type OutboxItem,
  type Pending,
} from './local-state';
import type { SyncClock, SyncStorage } from '../ports';
import { serially } from '../serially';
import { upgradePacked, upgradeRow } from '../upgrade';

const SPARE_ITEMS = 2_000;
const QUIET_MS = 3_000;

/** Looks at the state and says what to change. It runs again if another tab wrote first. */
export type Plan = (state: LocalState, position: number) => Operation[] | Promise<Operation[]>;

/** The share of a long save that planning takes. The rest is writing it out. */
export const PLANNING_SHARE = 0.8;

/** Keeps the state in memory equal to the replay of the stored operations. */
export class Journal {
  readonly state = new LocalState();
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = serially();
  private position = 0;
  private storedItems = 0;
  private isOpen = true;
  private cancelCompaction?: () => void;
  private readonly unwatch?: () => void;

  constructor(
    private readonly storage: SyncStorage,
    private readonly clock: SyncClock,
  ) {
    // If this read fails, the next write finds out that it is behind.
    this.unwatch = storage.watch?.(() => void this.catchUp().catch(() => {}));
  }

  /** Rises with every change. */
  get version(): number {
    return this.position;
  }

  /** Takes in what other tabs have stored. */
  catchUp(): Promise<boolean> {
    return this.inTurn(() => this.replay());
  }

  /** The state changes only once the operations are stored. */
  update(plan: Plan, pace?: Pace): Promise<void> {
    return this.inTurn(() => this.write(plan, pace));
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves when the last write has ended. None starts afterwards. */
  close(): Promise<void> {
    this.unwatch?.();
    return this.inTurn(async () => {
      this.isOpen = false;
      this.cancelCompaction?.();
    });
  }

  private async replay(): Promise<boolean> {
    const records = this.isOpen ? await this.storage.readAfter(this.position) : [];
    const last = records.at(-1);
    if (!last) return false;
    const operations = records.map(({ text }): Operation => JSON.parse(text));
    this.advance(operations, last.position);
    return true;
  }

  private async write(plan: Plan, pace?: Pace): Promise<void> {
    while (this.isOpen) {
      const operations = (await plan(this.state, this.position)).flatMap(toRecords);
      if (operations.length === 0) return;
      const texts: string[] = [];
      for (const operation of operations) {
        const share = texts.push(JSON.stringify(operation)) / operations.length;
        if (pace && share < 1) await pace(PLANNING_SHARE + (1 - PLANNING_SHARE) * share);
      }
      const dropEarlier = operations[0]?.op === 'reset';
      if (await this.storage.append(this.position, texts, { dropEarlier })) {
        this.advance(operations, this.position + texts.length);
        return this.compactWhenQuiet();
      }
      if (!(await this.replay())) break;
    }
    throw new Error('These books are no longer open on this device. Sign in again.');
  }

  private advance(operations: Operation[], position: number): void {
    for (const stored of operations) {
      const operation = upgraded(stored);
      if (operation.op === 'reset') this.storedItems = 0;
      // Old rows count as waste, so that many of them are rewritten and not upgraded at each start.
      this.storedItems += sizeOf(operation) * (operation === stored ? 1 : 2);
      this.state.apply(operation);
    }
    this.position = position;
    for (const listener of this.listeners) listener();
  }

  private compactWhenQuiet(): void {
    this.cancelCompaction?.();
    const isWasteful = () => this.storedItems > 1.5 * this.state.size + SPARE_ITEMS;
    if (!isWasteful()) return;
    // A failure, such as a full disk, leaves the journal as it was; the next write tries again.
    const compact = () =>
      this.update((state) => (isWasteful() ? state.snapshot() : [])).catch(() => {});
    this.cancelCompaction = this.clock.setTimer(compact, QUIET_MS);
  }
}

function upgraded(operation: Operation): Operation {
  if (operation.op === 'confirm') {
    const rows = upgradePacked(operation.table, operation.rows);
    return rows === operation.rows ? operation : { ...operation, rows };
  }
  if (operation.op !== 'queue') return operation;

  const { table, items } = operation;
  const isCurrent = ({ row }: Pending) => upgradeRow(table, row) === row;
  if (items.every(([, versions]) => versions.every(isCurrent))) return operation;
  const upgrade = (pending: Pending) => ({ ...pending, row: upgradeRow(table, pending.row) });
  return {
    ...operation,
    items: items.map(([id, versions]): OutboxItem => [id, versions.map(upgrade)]),
  };
}

function sizeOf(operation: Operation): number {
  if (operation.op === 'confirm') return operation.rows.count;
  return 'items' in operation ? operation.items.length : 1;
}

/** Splits a long list, and drops an empty one. */
function toRecords(operation: Operation): Operation[] {
  if (!('items' in operation)) return [operation];
  const lists = chunksOf<unknown>(operation.items, ROWS_PER_OPERATION);
  return lists.map((items) => ({ ...operation, items }) as Operation);
}
