// How an app and a server of different releases find that out.
import type * as z from 'zod';

import { isTableName, TABLE_SCHEMAS, valuesIn, type PackedRows } from '../model';
import type { PullQuery } from './wire';

/** Rises with a release whose rows an older app would misread. A new field alone is no reason. */
export const FORMAT = 2;

export const UPDATE_NEEDED = {
  app: 'This app is older than its server. Update the app, or reload it in a browser, to sync again.',
  server: 'The server is older than this app. Ask whoever runs it to update it, to sync again.',
  firstApp:
    'This app is older than its server, so its totals and tax may be wrong. Update the app, or reload it in a browser.',
};

export class UpdateNeeded extends Error {
  constructor(readonly side: 'app' | 'server') {
    super(UPDATE_NEEDED[side]);
  }
}

/** The app syncs only with a server of its own format. The first release stated none. */
export function requireOwnFormat(serverFormat = 1): void {
  if (serverFormat !== FORMAT) throw new UpdateNeeded(serverFormat > FORMAT ? 'app' : 'server');
}

/** A choice that this release has no words or rules for must not reach its screens. */
export function requireKnownChoices(table: string, rows: PackedRows): void {
  if (!isTableName(table)) return;
  for (const [name, schema] of Object.entries<z.ZodType>(TABLE_SCHEMAS[table].shape)) {
    const choices: ReadonlySet<unknown> | undefined = schema._zod.values;
    const isUnknown = (value: unknown) => value != null && !choices?.has(value);
    if (choices && valuesIn(rows, name).some(isUnknown)) throw new UpdateNeeded('app');
  }
}

/**
 * The 1.0.0 app states no format, and is known only by the call with which it listens for news. It
 * shows that call's refusal on its Sync screen, and still sends and fetches rows on each retry.
 */
export const isFirstAppListening = ({ format, packed, wait }: PullQuery) =>
  format === undefined && packed === true && wait === 25;
