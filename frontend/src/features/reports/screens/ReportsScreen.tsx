import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import {
  Button,
  Column,
  Columns,
  EmptyState,
  optionsOf,
  Screen,
  Segmented,
  Text,
  YearSwitcher,
} from '@/components/ui';
import { TopCategoriesCard } from '@/features/entries';
import { useEstimateInput } from '@/features/taxes/hooks/use-worksheet';
import { useLedger } from '@/hooks/use-ledger';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { yearOf } from '@bookkeeping/core/model';
import { deductionsReport, mileageReport, profitAndLoss } from '@bookkeeping/core/reports';

import { MileageList } from '../components/MileageList';
import { ReportSummary } from '../components/ReportSummary';
import { StatementCards } from '../components/StatementCards';

const REPORTS = { profit: profitAndLoss, deductions: deductionsReport, mileage: mileageReport };
const OPTIONS = optionsOf({
  profit: 'Profit and loss',
  deductions: 'Deductions',
  mileage: 'Mileage',
});

export function ReportsScreen() {
  const [kind, setKind] = useState<keyof typeof REPORTS>('profit');
  const [year] = useViewedYear();
  const { books, tables, on } = useEstimateInput();
  const report = useMemo(
    () => REPORTS[kind]({ books, tables, on, year }),
    [kind, books, tables, on, year],
  );
  const isBlank =
    'sections' in report &&
    report.sections.every(({ rows }) => rows.every(({ cents }) => cents === 0));

  return (
    <Screen
      underMore
      eyebrow="Tax time"
      title="Reports"
      subtitle="Ready to hand to your accountant."
      actions={<YearSwitcher />}
    >
      <Segmented label="Report" options={OPTIONS} value={kind} onChange={setKind} />
      {isBlank ? (
        <NothingToReport />
      ) : (
        <Columns>
          <Column>
            <ReportSummary report={report} />
            {kind === 'profit' && <TopCategoriesCard year={year} />}
          </Column>
          <Column main>
            {'sections' in report ? (
              <StatementCards statement={report} />
            ) : (
              <MileageList log={report} />
            )}
            {report.notes.map((note) => (
              <Text key={note} variant="hint" className="px-1">
                {note}
              </Text>
            ))}
          </Column>
        </Columns>
      )}
    </Screen>
  );
}

/** Early in a year, the reports that an accountant wants are last year's. */
function NothingToReport() {
  const [year, setYear] = useViewedYear();
  const hasLastYear = useLedger().ledger.rows.some(({ date }) => yearOf(date) === year - 1);
  return (
    <EmptyState
      icon="document-text-outline"
      title={`Nothing to report for ${year}`}
      message="Add income or expenses, and your reports fill in by themselves."
    >
      {hasLastYear && <Button label={`Show ${year - 1}`} onPress={() => setYear(year - 1)} />}
      <Button
        label="Add income"
        icon="add"
        variant={hasLastYear ? 'secondary' : 'primary'}
        onPress={() => router.push('/entries/new?type=income')}
      />
    </EmptyState>
  );
}
