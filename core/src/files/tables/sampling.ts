/** Whether more than half of the values pass. */
export const mostly = <T>(values: readonly T[], passes: (value: T) => unknown) =>
  values.filter(passes).length * 2 > values.length;

/** Up to `size` items, spread evenly, for the guesses that need not see them all. */
export function sampleOf<T>(items: readonly T[], size = 1000): T[] {
  const step = Math.ceil(items.length / size);
  return items.filter((_item, index) => index % step === 0);
}
