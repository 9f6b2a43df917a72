import { ManualClock, openDevice } from './devices';
import type { TableName } from '../model';
import type { SyncTransport } from '../sync';
import { StandInServer } from '../sync/server';
import { pushSteps } from '../sync/server/steps';

/** A phone and a browser that both hold `rows`, and sync only when told to. */
export async function twoDevices(rows = {}, userId = 'user') {
  const clock = new ManualClock();
  const server = new StandInServer({ userId, clock, epoch: 'first', steps: pushSteps() });

  async function open(device: string) {
    const transport: SyncTransport = {
      push: (request) => server.push({ ...request, device }),
      pull: (query) => server.pull(query),
      stopWaiting() {},
    };
    const { books, engine } = await openDevice(transport, { clock });
    const row = (table: TableName) => books.rows(table)[0];
    /** Saves a change to the table's first row, a second after whatever came before. */
    function edit(table: TableName, change: object) {
      clock.advance(1_000);
      return books.save({ [table]: [{ ...row(table), ...change }] });
    }
    return { books, engine, transport, row, edit };
  }

  const [phone, web] = [await open('Phone'), await open('Web')];
  async function sync() {
    for (const { engine } of [phone, web, phone]) await engine.sync();
  }
  await phone.books.save(rows);
  await sync();
  return { server, phone, web, sync };
}
