// How far a batch's files bear out the way that they were read, in words.
import type { Part } from './reading';
import type { Proof } from '../../files/statements';
import { countOf, formatMoney, groupBy } from '../../model';

export interface ProofNote {
  standing: 'proved' | 'unproved' | 'off';
  text: string;
}

const NO_BALANCES = 'This file has no balances, so check that the totals look right.';

/** The strongest first. */
const NOTES: [Proof['by'][number], ProofNote['standing'], string][] = [
  [
    'opening_and_closing',
    'proved',
    'Adds up from the opening to the closing balance, to the cent.',
  ],
  ['running_balance', 'proved', 'The rows agree with the running balance.'],
  ['net', 'proved', 'The amounts less their fees agree with the net.'],
  ['types', 'unproved', NO_BALANCES],
  ['layout', 'unproved', NO_BALANCES],
  ['wording', 'unproved', NO_BALANCES],
];

function noteOn({ statement: { proof }, file }: Part): ProofNote {
  const { accept_gap, flip_signs, kind } = file.read.mapping;
  if (proof.off_cents) {
    const gap = formatMoney(Math.abs(proof.off_cents));
    return { standing: 'off', text: `Off by ${gap} from its own balances. A row may be missing.` };
  }
  if (accept_gap) return { standing: 'off', text: 'Not proved, and imported on your word.' };

  const isAsSaid = flip_signs !== undefined || kind !== undefined;
  const [
    ,
    standing = 'unproved',
    text = `Read as ${isAsSaid ? 'you said' : 'written'}. ${NO_BALANCES}`,
  ] = NOTES.find(([by]) => proof.by.includes(by)) ?? [];
  return { standing, text };
}

/** One note if it holds for all the parts. Otherwise each says which files it is about. */
export function proofNotes(parts: readonly Part[]): ProofNote[] {
  const alike = [...groupBy(parts, (part) => noteOn(part).text).values()];
  return alike.map((own) => {
    const note = noteOn(own[0]);
    const { size } = new Set(own.map(({ file }) => file.id));
    const files = size === 1 ? own[0].file.name : countOf(size, 'file');
    return alike.length === 1 ? note : { ...note, text: `${files}: ${note.text}` };
  });
}
