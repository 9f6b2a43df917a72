import {
  Button,
  Card,
  CardHead,
  Divider,
  FigureLine,
  Notice,
  ProgressBar,
  Screen,
  Text,
} from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { countOf, formatCount, isLive } from '@bookkeeping/core/model';

import { useExport } from '../hooks/use-export';

const STAGES = {
  syncing: 'Checking your other devices…',
  collecting: 'Collecting your receipts…',
  packing: 'Packing the ZIP…',
};
const MISSING_SHOWN = 10;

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
  const { start, progress, result, error } = useExport();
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
          It holds a spreadsheet (CSV) for each kind of record, from entries to invoice lines, and
          every receipt image, also those from your other devices.
        </Text>
        <Counts />
        {progress && (
          <>
            <Text variant="label" aria-live="polite">
              {STAGES[progress.stage]}
            </Text>
            <ProgressBar label={STAGES[progress.stage]} share={progress.share} />
          </>
        )}
        <Button
          label="Export all data"
          icon="download-outline"
          busy={Boolean(progress)}
          onPress={start}
        />
      </Card>
      {error && (
        <Notice tone="negative" title="The export did not finish" message={error.message} />
      )}
      {result && !result.isCurrent && (
        <Notice
          tone="caution"
          title="Exported from this device alone"
          message="The server could not be reached, so the latest changes from your other devices may be missing. Export again when you are online."
        />
      )}
      {result?.isCurrent && result.missing.length === 0 && (
        <Notice
          tone="positive"
          title="Your export is ready"
          message={
            result.included > 0
              ? `It has all your records and ${countOf(result.included, 'file')}.`
              : 'It has all your records.'
          }
        />
      )}
      {result && result.missing.length > 0 && (
        <Notice
          tone="caution"
          title={`${countOf(result.missing.length, 'file')} could not be fetched`}
          message={[
            ...result.missing.slice(0, MISSING_SHOWN).map((file) => `• ${file}`),
            'The ZIP has everything else, and lists these in missing-files.txt. Go online here and on the device that added them, then export again.',
          ].join('\n')}
        />
      )}
    </Screen>
  );
}
