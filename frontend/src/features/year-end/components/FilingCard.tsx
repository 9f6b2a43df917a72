import { Button, Card, CardHead, Text, useFeedback } from '@/components/ui';
import { useBooksStore } from '@/hooks/use-books';
import { ledgerBooksIn } from '@/hooks/use-ledger';
import { REOPENING, useSave } from '@/hooks/use-save';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { nowInstant } from '@/services/clock';
import { filingOf, reopenYears } from '@bookkeeping/core/books';
import { formatDay } from '@bookkeeping/core/model';
import { fileYear } from '@bookkeeping/core/tax';
import { YEAR_END_BOOKS, type YearEndInput } from '@bookkeeping/core/year-end';

export function FilingCard({ input }: { input: YearEndInput }) {
  const { year } = input;
  const filing = filingOf(input.books, year);
  const store = useBooksStore();
  const save = useSave();
  const [, setYear] = useViewedYear();
  const { confirm, toastError } = useFeedback();
  // Sync may change the books while a question is open.
  const latest = () => ledgerBooksIn(store, YEAR_END_BOOKS);

  async function file() {
    const isSure = await confirm({
      title: `Mark ${year} as filed?`,
      message:
        'This sends nothing to the IRS. Pay what your return says that you still owe, since the app will stop asking.',
      confirmLabel: 'Mark as filed',
      harmless: true,
    });
    if (!isSure) return;
    if (await save(fileYear({ ...input, books: latest() }), 'Marked as filed')) setYear(year + 1);
  }

  async function reopen() {
    const question = {
      title: `Reopen ${year}?`,
      message: REOPENING,
      confirmLabel: 'Reopen',
      harmless: true,
    };
    if (await confirm(question))
      await save(reopenYears(latest(), [year], nowInstant()), `${year} is open again`);
  }

  return filing ? (
    <Card>
      <CardHead
        icon="lock-closed-outline"
        tone="positive"
        title="Frozen"
        hint={`Marked as filed on ${formatDay(filing.filed_on)}`}
      />
      <Text>
        To amend your return, reopen the year, make the change, and mark it as filed again.
      </Text>
      <Button label={`Reopen ${year}`} variant="secondary" onPress={reopen} />
    </Card>
  ) : (
    <Card>
      <CardHead icon="lock-closed-outline" title="Once your return is in" />
      <Text>{`Freeze ${year}, so that its figures stay as you filed them and it asks for no more payments.`}</Text>
      <Button
        label="This year is filed"
        variant="secondary"
        onPress={() => file().catch(toastError)}
      />
    </Card>
  );
}
