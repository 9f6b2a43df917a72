/** Whether more than half of the values pass. */
export const mostly = <T>(values: readonly T[], passes: (value: T) => unknown) =>
  values.filter(passes).length * 2 > values.length;

/** Up to `size` items, spread evenly, for the guesses that need not see them all. */
export function sampleOf<T>(items: readonly T[], size = 1000): T[] {
  const step = Math.ceil(items.length / size);
  return items.filter((_item, index) => index % step === 0);
}

/** Works each answer out once, since a long file says the same things over and over. */
export function remembering<Answer>(answerTo: (text: string) => Answer) {
  const answers = new Map<string, Answer>();
  return (text: string): Answer => {
    let answer = answers.get(text);
    if (answer === undefined) answers.set(text, (answer = answerTo(text)));
    return answer;
  };
}
