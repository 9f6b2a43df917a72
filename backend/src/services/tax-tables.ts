import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';

import type { StateCode } from '@bookkeeping/core/model';
import type { KnownStates } from '@bookkeeping/core/tax';
import type { StateLayers } from '@bookkeeping/core/tax/states/tables';
import {
  BUNDLED_TABLES,
  withYears,
  yearTablesSchema,
  type TaxTables,
  type StatedTables,
} from '@bookkeeping/core/tax/tables';

import type { Config } from '../config';
import { hasCode } from '../errors';
import { dataPaths } from '../files';
import type { Log } from '../log';

interface Host {
  config: Config;
  log: Log;
}

/**
 * Hands `take` each of the operator's files in `DATA_DIR/tax-tables` that is named for a year and
 * `suffix`, oldest first. They are read on each use, so a new rate needs no restart. A file that
 * is faulty, or that `take` throws on, is logged and left out whole.
 */
async function forEachFile(
  { config, log }: Host,
  suffix: string,
  take: (year: number, figures: object) => void,
) {
  const folder = dataPaths(config.dataDir).taxTables;
  const names = await readdir(folder).catch((error: unknown) => {
    if (hasCode(error, 'ENOENT')) return [];
    throw error;
  });

  const wanted = new RegExp(`^\\d{4}${suffix}\\.json$`, 'i');
  for (const name of names.filter((each) => wanted.test(each)).sort()) {
    const file = join(folder, name);
    try {
      take(Number.parseInt(name), JSON.parse(new TextDecoder().decode(await readFile(file))));
    } catch (error) {
      const fault = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      log.warn({ file, fault }, 'Tax tables left out');
    }
  }
}

/** The bundled tables, with files such as `2027.json` laid over them. */
export async function readTaxTables(host: Host): Promise<TaxTables> {
  const years: StatedTables[] = [];
  await forEachFile(host, '', (year, figures) => {
    const unknown = Object.keys(figures).find((key) => !(key in yearTablesSchema.shape));
    if (unknown) throw new Error(`There is no field named ${unknown}`);
    const bundled = BUNDLED_TABLES.find((tables) => tables.year === year);
    years.push(yearTablesSchema.parse({ ...bundled, ...figures, year }));
  });
  return withYears(years);
}

const uncorrected: KnownStates = {};

/** A state's bundled tables, with files such as `2027-CA.json` laid over them. */
export async function readStateTables(host: Host, code: StateCode) {
  const { BUNDLED_STATES, stateTablesFrom } = await import('@bookkeeping/core/tax/states/tables');
  const bundled = BUNDLED_STATES[code];
  if (!bundled) return undefined;

  const corrections: StateLayers = {};
  let tables = (uncorrected[code] ??= stateTablesFrom(bundled));
  await forEachFile(host, `-${code}`, (year, figures) => {
    tables = stateTablesFrom(bundled, { ...corrections, [year]: figures });
    corrections[year] = figures;
  });
  return tables;
}
