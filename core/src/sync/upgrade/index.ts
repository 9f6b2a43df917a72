// Brings rows of any released format up to today's. Every row that comes in passes through here.
import { CONVERSIONS, type Conversion } from './conversions';
import { fieldFills, fillFields, isRecord, type Fill } from './defaults';
import {
  isTableName,
  pack,
  TABLE_SCHEMAS,
  unpack,
  valuesIn,
  type PackedRows,
  type TableName,
} from '../../model';

interface Upgrade {
  fills: [string, Fill][];
  conversions: readonly Conversion<TableName>[];
}

const upgrades = new Map<string, Upgrade>();

function upgradeOf(table: string): Upgrade | undefined {
  if (!upgrades.has(table) && isTableName(table)) {
    const fills = fieldFills(TABLE_SCHEMAS[table].shape);
    upgrades.set(table, { fills, conversions: CONVERSIONS[table] ?? [] });
  }
  return upgrades.get(table);
}

export const defaultsOf = (table: TableName) => fillFields(upgradeOf(table)?.fills ?? [], {});

/**
 * Gives the row itself if it is current, or if its table is of a newer release. Its `rev` and
 * `updated_at` stay, since nobody has edited it.
 */
export function upgradeRow<R extends Record<string, unknown>>(table: string, stored: R): R {
  const upgrade = upgradeOf(table);
  if (!upgrade) return stored;
  let row = fillFields(upgrade.fills, stored);
  for (const { telltale, isOld, convert } of upgrade.conversions) {
    try {
      if (isOld(stored[telltale])) row = convert(row as never) as unknown as R;
    } catch {
      // No release wrote such a row. Its check refuses it, with a better reason.
    }
  }
  if (table !== 'conflicts' || !isRecord(row.lost) || row.table === table) return row;
  const lost = upgradeRow(String(row.table), row.lost);
  return lost === row.lost ? row : { ...row, lost };
}

/** Current rows are told by their columns' few values, and are never unpacked. */
export function upgradePacked(table: string, packed: PackedRows): PackedRows {
  const upgrade = upgradeOf(table);
  const mayBeOld =
    table === 'conflicts' ||
    upgrade?.conversions.some(({ telltale, isOld }) => valuesIn(packed, telltale).some(isOld)) ||
    upgrade?.fills.some(([name, fill]) => valuesIn(packed, name).some((one) => fill(one) !== one));
  if (!mayBeOld) return packed;

  const rows = unpack(packed);
  const upgraded = rows.map((row) => upgradeRow(table, row));
  return upgraded.every((row, index) => row === rows[index]) ? packed : pack(upgraded);
}
