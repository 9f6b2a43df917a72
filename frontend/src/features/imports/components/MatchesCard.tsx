import { Card, CardHead, Toggle } from '@/components/ui';
import { usePaged } from '@/hooks/use-paged';
import type { Match } from '@bookkeeping/core/books';
import { countOf, formatDay, formatMoney } from '@bookkeeping/core/model';

export const idOfMatch = ({ left, right }: Match) => `${left.id} ${right.id}`;

interface MatchesCardProps {
  /** Each is an entry on the left, and a new line on the right. */
  matches: readonly Match[];
  /** The ids of the matches that the user says are different money. */
  declined: readonly string[];
  onChange: (declined: string[]) => void;
}

function describeMatch({ left: entry, right: line }: Match) {
  const amount = entry.cents === line.cents ? '' : `, for ${formatMoney(Math.abs(entry.cents))}`;
  return {
    label: `${formatMoney(Math.abs(line.cents))} · ${line.text}`,
    hint: `${formatDay(line.date)}. Looks like ${entry.name || entry.text || 'your entry'} on ${formatDay(entry.date)}${amount}.`,
  };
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
      {shown.map((match) => {
        const id = idOfMatch(match);
        return (
          <Toggle
            key={id}
            {...describeMatch(match)}
            value={!declined.includes(id)}
            onChange={(isSame) =>
              onChange(isSame ? declined.filter((other) => other !== id) : [...declined, id])
            }
          />
        );
      })}
      {more}
    </Card>
  );
}
