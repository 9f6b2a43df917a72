const PERSONAL =
  /^(p|(personal|private)( (use|trip|drive|errands?|miles))?|non.?business|commut(e|ing)|medical|charity|charitable|moving)\W*$|^personal *[-–:(]|[-–(] ?personal\)?$/i;
const BUSINESS = /^(b$|business\b|work$)/i;
const UNSORTED =
  /^(un-?(classified|categori[sz]ed|reviewed|sorted)|not (classified|reviewed)|needs review|pending)$/i;

export type Kind = 'business' | 'personal' | 'unsorted';

/** What a word says that a drive was for. "Personal training" says nothing. */
export function kindNamed(written: string): Kind | undefined {
  const cell = written.normalize('NFKC');
  if (PERSONAL.test(cell)) return 'personal';
  if (UNSORTED.test(cell)) return 'unsorted';
  return BUSINESS.test(cell) ? 'business' : undefined;
}
