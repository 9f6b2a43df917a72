import { Card, CardHead, Toggle } from '@/components/ui';
import { usePaged } from '@/hooks/use-paged';
import type { Match } from '@bookkeeping/core/books/imports';
import { countOf, formatDay, formatMoney } from '@bookkeeping/core/model';

interface MatchesCardProps {
  matches: readonly Match[];
  /** The ids of the entries that the user says are other money. */
  declined: readonly string[];
  onChange: (declined: string[]) => void;
}

export function MatchesCard({ matches, declined, onChange }: MatchesCardProps) {
  const [shown, more] = usePaged(matches, 'matches');
  if (matches.length === 0) return null;

  return (
    <Card>
      <CardHead
        icon="link-outline"
        title={`${countOf(matches.length, 'match', 'matches')} in your books`}
        hint="Each counts once. Switch one off if it is different money."
      />
      {shown.map(({ movement: { row, amount_cents }, entry, fee }) => (
        <Toggle
          key={entry.id}
          label={`${formatMoney(amount_cents)} · ${row.description}`}
          hint={`${formatDay(row.date)}. Looks like ${entry.vendor ?? entry.note ?? 'your entry'} on ${formatDay(entry.date)}${fee ? `, less a ${formatMoney(fee.amount_cents)} fee` : ''}.`}
          value={!declined.includes(entry.id)}
          onChange={(isSame) =>
            onChange(isSame ? declined.filter((id) => id !== entry.id) : [...declined, entry.id])
          }
        />
      ))}
      {more}
    </Card>
  );
}
