import { Card, CardHead, Text } from '@/components/ui';
import { ArchiveButton, ArchiveOutcome, useArchive } from '@/features/export';
import { ledgerBooksIn } from '@/hooks/use-ledger';
import { renderPdf } from '@/services/pdf';
import { writeYearPackage } from '@bookkeeping/core/reports/package';
import { YEAR_END_BOOKS, type YearEndInput } from '@bookkeeping/core/year-end';

export function PackageCard({ input }: { input: YearEndInput }) {
  const archive = useArchive(`tax-year-${input.year}.zip`, (store, ports) => {
    const books = ledgerBooksIn(store, YEAR_END_BOOKS);
    return writeYearPackage({ ...input, books }, { ...ports, renderPdf });
  });
  return (
    <>
      <Card>
        <CardHead icon="archive-outline" title="For your accountant" />
        <Text>
          One ZIP with Schedule C line by line, your business ledger and its receipts, and all else
          that the return asks. Private entries stay out.
        </Text>
        <ArchiveButton label="Get the package" archive={archive} />
      </Card>
      <ArchiveOutcome archive={archive} noun="package" holds="the year’s documents" />
    </>
  );
}
