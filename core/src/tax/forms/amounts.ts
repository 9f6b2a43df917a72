/** The forms' "if zero or less, enter -0-". */
export const orZero = (cents: number) => Math.max(0, cents);

/** A fraction of cents, not negative, rounded half up. For products too large for a double. */
export const roundedCents = (numerator: bigint, denominator: bigint) =>
  Number((2n * numerator + denominator) / (2n * denominator));
