import { withRole, type Figure } from './figures';
import { GUESS, type Reading } from './lines';
import { squash } from './words';
import { MAX_CENTS, sumOf } from '../../model';

/** The largest amount labelled as a total, checked against the receipt's own arithmetic. */
export function readAmount(all: readonly Figure[], isRefund: boolean): Reading<number> | null {
  const figures = all.filter(({ role, cents }) => cents > 0 && role !== 'suggestion');
  const sums = withRole(figures, 'subtotal')
    .reverse()
    .flatMap((subtotal) => expectedTotals(subtotal, figures));
  const subtotalAt = withRole(figures, 'subtotal')[0]?.lineIndex ?? 0;
  const printedSum = largest(
    figures.filter(
      ({ cents, role, lineIndex }) =>
        role !== 'subtotal' && (role !== 'item' || lineIndex > subtotalAt) && sums.includes(cents),
    ),
  );
  const total = largest(withRole(figures, 'total').filter((one) => !wasTendered(one, figures)));

  if (!total)
    return guess(
      printedSum?.cents ?? (Math.max(amountPaid(figures), sums[0] ?? 0) || anyPrice(figures)),
    );
  if (sums.length === 0 || sums.includes(total.cents)) {
    return {
      value: total.cents,
      confidence: total.negative && !isRefund ? GUESS : total.confidence,
    };
  }
  // A tip can raise a total, but none lowers or doubles it: that takes a misread digit or line.
  const misread =
    printedSum && (total.cents < printedSum.cents || total.cents > 2 * printedSum.cents);
  return guess(misread ? printedSum.cents : total.cents);
}

const guess = (cents: number | undefined) =>
  cents && cents <= MAX_CENTS ? { value: cents, confidence: GUESS } : null;

const largest = (figures: Figure[]): Figure | undefined =>
  [...figures].sort((a, b) => b.cents - a.cents)[0];

const added = (figures: Figure[]) => sumOf(figures, (figure) => figure.cents);

/** Subtotal plus tax, with and without the tips, fees and discounts printed below it. */
function expectedTotals(subtotal: Figure, figures: readonly Figure[]): number[] {
  const below = figures.filter(({ lineIndex }) => lineIndex >= subtotal.lineIndex);
  const taxes = withRole(below, 'tax');
  const taxTotal = taxes.filter(({ label }) => squash(label).includes('total')).slice(-1);
  const taxed = subtotal.cents + added(taxTotal.length ? taxTotal : taxes);
  const extras = added(withRole(below, 'extra'));
  const discounts = added(withRole(below, 'discount'));
  return [taxed + extras - discounts, taxed + extras, taxed - discounts, taxed].filter(
    (cents) => cents > 0,
  );
}

const changeGiven = (figures: readonly Figure[]) => withRole(figures, 'change')[0]?.cents ?? 0;

/** "Total paid" is the money handed over when, less the change, it makes another total. */
function wasTendered(candidate: Figure, figures: readonly Figure[]): boolean {
  const owed = candidate.cents - changeGiven(figures);
  return owed !== candidate.cents && withRole(figures, 'total').some(({ cents }) => cents === owed);
}

const amountPaid = (figures: readonly Figure[]) =>
  (largest(withRole(figures, 'tender'))?.cents ?? 0) - changeGiven(figures);

const anyPrice = (figures: readonly Figure[]) => largest(withRole(figures, 'item'))?.cents;
