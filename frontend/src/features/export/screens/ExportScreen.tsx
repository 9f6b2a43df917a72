import { Card, CardHead, Divider, FigureLine, Screen, Text } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { useTaxTables } from '@/providers/use-tax-tables';
import { formatCount, isLive, TABLE_NAMES } from '@bookkeeping/core/model';
import { exportAllData } from '@bookkeeping/core/reports/export';
import { tablesIn } from '@bookkeeping/core/sync';

import { ArchiveButton } from '../components/ArchiveButton';
import { ArchiveOutcome } from '../components/ArchiveOutcome';
import { useArchive } from '../hooks/use-archive';

const COUNTED = [
  ['receipts', 'Receipts'],
  ['invoices', 'Invoices'],
  ['trips', 'Trips'],
] as const;

function Counts() {
  const books = useLedger('receipts', 'invoices', 'trips');
  return (
    <>
      <Divider />
      <FigureLine label="Entries" value={formatCount(books.ledger.rows.length)} />
      {COUNTED.map(([table, label]) => (
        <FigureLine
          key={table}
          label={label}
          value={formatCount(books[table].filter(isLive).length)}
        />
      ))}
    </>
  );
}

export function ExportScreen() {
  const tables = useTaxTables();
  const archive = useArchive(`bookkeeping-${useToday()}.zip`, (store, ports) =>
    exportAllData({ ...ports, books: tablesIn(store, TABLE_NAMES), tables }),
  );
  return (
    <Screen
      narrow
      eyebrow="Settings"
      title="Export your data"
      subtitle="Your books are yours, on every plan."
      back="/settings"
    >
      <Card>
        <CardHead icon="archive-outline" title="One ZIP file" />
        <Text>
          It holds a spreadsheet (CSV) for each kind of record, the Trash included, and every
          receipt image, also those from your other devices.
        </Text>
        <Counts />
        <ArchiveButton label="Export all data" archive={archive} />
      </Card>
      <ArchiveOutcome archive={archive} noun="export" holds="all your records" />
    </Screen>
  );
}
