const MAX_REMEMBERED = 50_000;

/** Gives `compute` a memory, for inputs such as names and days that come up again and again. */
export function remembering<Input, Result>(compute: (input: Input) => Result) {
  const results = new Map<Input, Result>();
  return (input: Input): Result => {
    const known = results.get(input);
    if (known !== undefined || results.has(input)) return known as Result;
    if (results.size >= MAX_REMEMBERED) results.clear();
    const result = compute(input);
    results.set(input, result);
    return result;
  };
}
