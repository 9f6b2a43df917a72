/** The value that this share of the values does not exceed. */
export const quantile = (values: readonly number[], share: number): number | undefined =>
  new Float64Array(values).sort()[Math.floor((values.length - 1) * share)];
