import { hasAmount, withRole, type Figure } from './figures';
import { GUESS, type Line, type Reading } from './lines';
import { squash } from './words';
import { MAX_CENTS } from '../../model';

const TIP = /^(add(ed|itional)?|plus|card)?(tip|gratuity)(amount|added)?$/;

/** Adds a tip that stands under the total. Where one may be written in by hand, it asks for a look. */
export function withTip(
  total: Reading<number>,
  lines: readonly Line[],
  figures: readonly Figure[],
): Reading<number> {
  const totalAt = figures.find(
    ({ cents, role }) => cents === total.value && (role === 'total' || role === 'tender'),
  )?.lineIndex;
  if (totalAt === undefined) return total;

  const tip = withRole(figures, 'extra').find(
    ({ label, lineIndex, cents }) =>
      lineIndex > totalAt &&
      cents < total.value &&
      TIP.test(squash(label)) &&
      !lines[lineIndex]?.text.includes('%'),
  );
  if (!tip) {
    const hasBlank = lines
      .slice(totalAt)
      .some(({ text }) => TIP.test(squash(text)) && !hasAmount(text));
    return hasBlank ? { ...total, confidence: GUESS } : total;
  }

  const isPrinted = (cents: number) =>
    figures.some((one) => one.cents === cents && one.role !== 'item');
  if (isPrinted(total.value - tip.cents) && !isPrinted(total.value + tip.cents)) return total;
  const value = total.value + tip.cents;
  return {
    value: Math.min(value, MAX_CENTS),
    confidence: isPrinted(value) ? total.confidence : GUESS,
  };
}
