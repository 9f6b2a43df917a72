/** Undoes the engines' habit of reading O as 0 and l as 1 inside a word. */
export function repairWords(text: string): string {
  return text
    .replace(/(t[o0]ta)[1I|]/gi, '$1l ')
    .replace(/(?<=[a-z])[01]+(?=[a-z])/g, (digits) =>
      digits.replaceAll('0', 'o').replaceAll('1', 'l'),
    )
    .replace(/(?<=\bE)[1I](?= )|(?<=[a-z]{2})I(?= |$)/g, 'l')
    .replace(/(?<=[A-Z])0+(?=[A-Z])/g, (zeros) => 'O'.repeat(zeros.length))
    .replace(/(?<=[a-z]{2}l|[A-Z][a-z]{2,})1(?=[ )]|$)/g, 'l');
}

/** Only the letters, in lower case: engines drop and add spaces too freely to match on them. */
export const squash = (text: string) =>
  repairWords(text)
    .toLowerCase()
    .replace(/[^a-z]/g, '');
