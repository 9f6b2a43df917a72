import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { DateRangeSheet } from '@/components/DateRangeSheet';
import {
  Button,
  Chip,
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
import { FiledNotice, useEstimateInput } from '@/features/taxes';
import { FinishLink } from '@/features/year-end';
import { useLedger } from '@/hooks/use-ledger';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { isSameRange, periodsIn } from '@bookkeeping/core/books';
import { closedRange, yearRange, type DayRange } from '@bookkeeping/core/model';
import { hasEntriesIn } from '@bookkeeping/core/planning';
import { deductionsReport, isBlank, mileageReport, profitAndLoss } from '@bookkeeping/core/reports';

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
  const [isChoosing, setChoosing] = useState(false);
  // Chosen dates last until another year comes into view.
  const [chosen, setChosen] = useState<{ year: number; range: Required<DayRange> }>();
  const range = chosen?.year === year ? chosen.range : undefined;
  const report = useMemo(
    () => REPORTS[kind]({ books, tables, on, year, range }),
    [kind, books, tables, on, year, range],
  );
  const period = range ? report.period : String(year);
  const periodLabel = range ? period : `All of ${year}`;

  function choose(asked: DayRange) {
    const days = closedRange(asked, year);
    setChosen(isSameRange(days, yearRange(year)) ? undefined : { year, range: days });
  }

  return (
    <Screen underMore eyebrow="Tax time" title="Reports" actions={<YearSwitcher />}>
      <FinishLink />
      <FiledNotice />
      <View className="gap-3 md:flex-row md:items-center">
        <View className="md:flex-1">
          <Segmented label="Report" options={OPTIONS} value={kind} onChange={setKind} />
        </View>
        <Chip
          label={periodLabel}
          aria-label={`Period: ${periodLabel}`}
          active={Boolean(range)}
          trailingIcon="chevron-down"
          className="self-start md:self-center"
          onPress={() => setChoosing(true)}
        />
      </View>
      {isChoosing && (
        <DateRangeSheet
          range={range ?? yearRange(year)}
          presets={periodsIn(year)}
          onChange={choose}
          onClose={() => setChoosing(false)}
        />
      )}
      {'sections' in report && isBlank(report) ? (
        <NothingToReport period={period} />
      ) : (
        <Columns>
          <Column>
            <ReportSummary report={report} />
            {kind === 'profit' && !range && <TopCategoriesCard year={year} />}
          </Column>
          <Column main>
            {'sections' in report ? (
              <StatementCards statement={report} />
            ) : (
              <MileageList log={report} period={period} />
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
function NothingToReport({ period }: { period: string }) {
  const [year, setYear] = useViewedYear();
  const hasLastYear = hasEntriesIn(useLedger(), year - 1);
  return (
    <EmptyState
      icon="document-text-outline"
      title={`Nothing to report for ${period}`}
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
