import { Notice } from '@/components/ui';
import { useProfile } from '@/hooks/use-books';
import { useLedger } from '@/hooks/use-ledger';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { filingOf } from '@bookkeeping/core/books';
import { yearOf } from '@bookkeeping/core/model';
import { hasEntriesIn } from '@bookkeeping/core/planning';

/** Around New Year: offers the year that has begun, or the one that holds the entries. */
export function YearNotice() {
  const profile = useProfile();
  const books = useLedger();
  const thisYear = yearOf(useToday());
  const [year, setYear] = useViewedYear();
  const save = useSave();

  if (profile.tax_year < thisYear && !filingOf(books, profile.tax_year)) {
    const moveOn = () => {
      setYear(thisYear);
      return save({ profiles: [{ ...profile, tax_year: thisYear }] });
    };
    return (
      <Notice
        icon="calendar-outline"
        title={`${thisYear} has begun`}
        message={`${profile.tax_year} stays one tap away, and you still see its last payment.`}
        action={{ label: `Move on to ${thisYear}`, onPress: moveOn }}
      />
    );
  }
  if (hasEntriesIn(books, year) || !hasEntriesIn(books, year - 1)) return null;
  return (
    <Notice
      tone="neutral"
      icon="calendar-outline"
      message={`There are no entries in ${year} yet.`}
      action={{ label: `Show ${year - 1}`, onPress: () => setYear(year - 1) }}
    />
  );
}
