import { expect, test } from 'vitest';

import { runHistory } from './simulation/history';
import { openMemoryDatabase } from './simulation/server';

const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const HISTORIES = Number(process.env.SIMULATION_HISTORIES ?? 200);

test(
  'devices agree, lose no field’s change and see no false conflict, whatever fails',
  { timeout: 60_000 + HISTORIES * 1_000 },
  async () => {
    const db = await openMemoryDatabase();
    let [saves, conflicts, merges] = [0, 0, 0];
    for (let seed = FIRST_SEED; seed < FIRST_SEED + HISTORIES; seed++) {
      const counts = await runHistory(db, seed).catch((error) => {
        error.message = `With SIMULATION_SEED=${seed}: ${error.message}`;
        throw error;
      });
      saves += counts.saves;
      conflicts += counts.conflicts;
      merges += counts.merges;
    }
    await db.destroy();
    // Histories in which little happens would prove nothing.
    expect(saves).toBeGreaterThan(10 * HISTORIES);
    expect(conflicts).toBeGreaterThan(HISTORIES);
    expect(merges).toBeGreaterThan(HISTORIES);
  },
);
