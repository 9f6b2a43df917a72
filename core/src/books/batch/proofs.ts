// How far a batch's files bear out the way that they were read, in words.
import type { Part } from './reading';
import type { Proof } from '../../files/statements';
import { countOf, formatMoney, groupBy } from '../../model';

export interface ProofNote {
  standing: 'proved' | 'unproved' | 'off';
  text: string;
}

const NO_BALANCES = 'There are no balances to check against. See that the totals look right.';

/** The strongest first. */
const PROOFS: [Proof['by'][number], string][] = [
  ['opening_and_closing', 'Adds up from the opening to the closing balance, to the cent.'],
  ['running_balance', 'The rows agree with the running balance.'],
  ['net', 'The amounts less their fees agree with the net.'],
];

function noteOn({ statement: { proof }, file }: Part): ProofNote {
  const { accept_gap } = file.read.mapping;
  if (proof.off_cents) {
    const gap = formatMoney(Math.abs(proof.off_cents));
    return { standing: 'off', text: `Off by ${gap} from its own balances. A row may be missing.` };
  }
  if (accept_gap) return { standing: 'off', text: 'Not proved, and imported on your word.' };

  const [, text] = PROOFS.find(([by]) => proof.by.includes(by)) ?? [];
  return text ? { standing: 'proved', text } : { standing: 'unproved', text: NO_BALANCES };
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
