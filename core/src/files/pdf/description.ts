import type { Row } from './sections';
import { cellsOf, spanOf, textOf } from './tokens';

/** A first line that takes up this much of its column was wrapped. */
const FULL = 0.7;

/** A bank's description runs on over its lines. Under a card's, they are mostly notes on the sale. */
export function describe({ above, words, below, money, fields }: Row, onCard: boolean) {
  const [first = [], ...others] = cellsOf(words);
  const { left, right } = spanOf(first);
  const room = (others[0]?.[0] ?? money.amount).left - left;
  const isWrapped = first.length === 0 || above.length > 0 || right - left > room * FULL;
  const notes = onCard ? below.slice(Number(isWrapped)) : [];
  const parts = onCard
    ? [...above, first, ...below.slice(0, Number(isWrapped)), ...others]
    : [...above, words, ...below];

  const check_number = fields.check?.replace(/\D/g, '') ?? '';
  return {
    description: textOf(parts.flat()) || check_number || (fields.type ?? ''),
    memo: textOf(notes.flat()),
    type: fields.type ?? (check_number && 'Check'),
    label: fields.category ?? '',
    check_number,
  };
}
