import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';

import {
  BUNDLED_TABLES,
  withYears,
  yearTablesSchema,
  type TaxTables,
  type StatedTables,
} from '@bookkeeping/core/tax/tables';

import type { Context } from '../context';
import { hasCode } from '../errors';
import { dataPaths } from '../files';

const YEAR_FILE = /^\d{4}\.json$/i;

/** A file for a bundled year needs only the fields that it corrects. */
async function readYear(folder: string, name: string): Promise<StatedTables> {
  const year = Number.parseInt(name);
  const figures: object = JSON.parse(new TextDecoder().decode(await readFile(join(folder, name))));
  const unknown = Object.keys(figures).find((key) => !(key in yearTablesSchema.shape));
  if (unknown) throw new Error(`There is no field named ${unknown}`);

  const bundled = BUNDLED_TABLES.find((tables) => tables.year === year);
  const { data, error } = yearTablesSchema.safeParse({ ...bundled, ...figures, year });
  if (error) throw new Error(z.prettifyError(error));
  return data;
}

/**
 * The bundled tables, with the operator's files in `DATA_DIR/tax-tables` laid over them. They are
 * read on each use, so a new rate needs no restart. A faulty file is logged and left out whole.
 */
export async function readTaxTables({
  config,
  log,
}: Pick<Context, 'config' | 'log'>): Promise<TaxTables> {
  const folder = dataPaths(config.dataDir).taxTables;
  const names = await readdir(folder).catch((error: unknown) => {
    if (hasCode(error, 'ENOENT')) return [];
    throw error;
  });

  const years: StatedTables[] = [];
  for (const name of names.filter((each) => YEAR_FILE.test(each))) {
    try {
      years.push(await readYear(folder, name));
    } catch (error) {
      log.warn({ file: join(folder, name), fault: String(error) }, 'Tax tables left out');
    }
  }
  return withYears(years);
}
