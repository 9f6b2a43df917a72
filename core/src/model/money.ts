/** The largest amount that one entry, payment or invoice may hold. */
export const MAX_CENTS = 99_999_999;

const PERCENT_PRECISION = 10_000;
const AMOUNT = /^(\d+|[1-9]\d{0,2}(?:,\d{3})+)?(?:\.(\d{0,4}?)0*)?$/;
const CURRENCY_SIGN = /^([-−+(]?)\s*\$\s*/;
const SIGNED = /^(?:\((.*)\)|[-−](.*)|(.*)-|\+?(.*))$/;

/** Dollars as a signed whole number of their last place. */
function parseToPlaces(text: string, places: 2 | 4): number | null {
  const [, bracketed, leadingMinus, trailingMinus, positive] =
    SIGNED.exec(text.trim().replace(CURRENCY_SIGN, '$1')) ?? [];
  const digits = (bracketed ?? leadingMinus ?? trailingMinus ?? positive ?? '').trim();
  const match = /\d/.test(digits) ? AMOUNT.exec(digits) : null;
  if (!match) return null;

  const [, dollars = '0', fraction = ''] = match;
  const count = Number(dollars.replaceAll(',', '') + fraction.padEnd(places, '0'));
  if (fraction.length > places || !Number.isSafeInteger(count)) return null;
  return positive === undefined ? 0 - count : count;
}

/**
 * Reads dollars as people write them ("1,250", "$19.99", "12.4", "(45.10)") into signed cents.
 * Gives null for anything that would need a guess, such as "1,25" or a fraction of a cent.
 */
export const parseAmount = (text: string) => parseToPlaces(text, 2);

/** The same for a unit's price, whose cents can have two decimals: "0.085" is 8.5. */
export function parsePrice(text: string): number | null {
  const hundredths = parseToPlaces(text, 4);
  return hundredths && hundredths / 100;
}

/** `cents × numerator / denominator` for whole numbers, exactly, with halves rounded away from zero. */
export function scaleCents(cents: number, numerator: number, denominator: number): number {
  const product = cents * numerator;
  const doubled = 2 * Math.abs(product) + denominator;
  const magnitude = Number.isSafeInteger(doubled)
    ? Math.floor(doubled / (2 * denominator))
    : Number(
        (2n * BigInt(Math.abs(cents)) * BigInt(Math.abs(numerator)) + BigInt(denominator)) /
          (2n * BigInt(denominator)),
      );
  return product < 0 ? 0 - magnitude : magnitude;
}

/** A percentage of an amount, exact for rates of up to four decimals, such as 8.875. */
export function percentOf(cents: number, percent: number): number {
  return scaleCents(cents, Math.round(percent * PERCENT_PRECISION), 100 * PERCENT_PRECISION);
}

export function sumOf<T>(items: readonly T[], valueOf: (item: T) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** "1250.00", "-45.10" or a price of "0.085": for form fields and spreadsheets. */
export function plainAmount(cents: number): string {
  const [whole = '', fraction = ''] = String(Math.abs(cents)).split('.');
  const digits = whole.padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}${fraction}`;
}

/** "$1,250.00" or "-$45.10". */
export function formatMoney(cents: number): string {
  const grouped = plainAmount(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${cents < 0 ? '-' : ''}$${grouped}`;
}

/** "+$1,250.00" for money that came in, and "-$45.10" for money that went out. */
export const formatMovement = (cents: number) => `${cents > 0 ? '+' : ''}${formatMoney(cents)}`;

/** "$1,250": to the nearest dollar, where cents would be noise. */
export function formatDollars(cents: number): string {
  return formatMoney(scaleCents(cents, 1, 100) * 100).slice(0, -3);
}
