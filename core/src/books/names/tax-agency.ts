import { STATE_CODES, STATE_NAMES, type StateCode } from '../../model';

const FEDERAL =
  /\b(?=[a-z])(irs|eftps|internal revenue|(u\.? ?s\.?|united states) ?treas(ury)?|federal tax payment|pay1040|payusatax)\b|usataxpy?mt/i;

const STATE =
  /\b(?=[a-z])(franchise tax b|ftb\b|nys ?(dtf|tax)|(dep(artmen)?t|div(ision)?)\.? ?(of )?(rev|tax)|(revenue|tax(ation)?) (dep|comm)|(?!tu)([a-z]{2})?dor\b.*(tax|pay|py?mt|e-?file)|comp(troller)? of m|(state|st) (income |est(imated)? )?tax|commwlthofpa|pa(st)?indivltx|nj ?(git|web ?pmt)|[a-z]{2} (state )?ta?x ?(payment|py?mt))/i;

/** A card's fee for paying a tax, and the taxes that are not on income. */
const OTHER = /\b(fee|sales|property|county|vehicle|motor|dmv|license|excise|94[01])\b/i;

/** Whose income tax a bank's text for money out reads as paying. */
export function taxAgencyOf(text: string): { level: 'federal' | 'state' } | undefined {
  const level = FEDERAL.test(text) ? 'federal' : STATE.test(text) && 'state';
  return level && !OTHER.test(text) ? { level } : undefined;
}

const OWN_WORDS: Partial<Record<StateCode, string>> = {
  CA: 'franchise tax b|ftb\\b',
  NJ: 'nj ?(git|web ?pmt)',
  NY: 'nys ?(dtf|tax)',
  PA: 'commwlthofpa|pa(st)?indivltx',
};

// The longest name first, for West Virginia. Only beside an agency's word, since people are named Georgia too.
const STATE_AGENCIES = [...STATE_CODES]
  .sort((a, b) => STATE_NAMES[b].length - STATE_NAMES[a].length)
  .map((code) => {
    const name = `(${code}|${STATE_NAMES[code]})`;
    const ways = [
      `${name} ?(dep(artmen)?t|div|dor|state|tax|rev)`,
      `of ${name}\\b`,
      OWN_WORDS[code],
    ];
    return { code, words: `\\b(${ways.filter(Boolean).join('|')})` };
  });

/** The state whose tax agency a bank's text names, if it does. */
export const stateNamedIn = (text: string): StateCode | undefined =>
  STATE_AGENCIES.find(({ words }) => new RegExp(words, 'i').test(text))?.code;
