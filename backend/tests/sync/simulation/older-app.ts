import { contentsOf } from '../../../testing/stored-data';

const FIRST_RELEASE = contentsOf('1.0.0').books;

/** Stands for a field that a later release added, which the older app never edits. */
export const NEWER_FIELD = 'items';

/** It sends back a newer field's value once it has pulled one, and until then lacks the field. */
function asStoredThen(table: string, row) {
  const isKnown = (field) => field === 'create_only' || field in (FIRST_RELEASE[table]?.[0] ?? row);
  const isHeld = ([field, value]) => (field === NEWER_FIELD ? value !== null : isKnown(field));
  return Object.fromEntries(Object.entries(row).filter(isHeld));
}

/** Pushes as an app of format 1 does: it states no format, and its rows lack the newer fields. */
export const olderApp = (transport) => ({
  ...transport,
  push({ changes, refill }) {
    const tables = Object.entries(changes).map(([table, rows]) => [
      table,
      refill ? rows : rows.map((row) => asStoredThen(table, row)),
    ]);
    return transport.push({ changes: Object.fromEntries(tables), refill });
  },
});
