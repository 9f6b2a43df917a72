export { clientFinder, withSpelling } from './clients';
export { compareNames, isSameName } from './compare';
export { bearsOut, describesMeal, isDescription } from './descriptions';
export { isWallet, partyOf, type Party } from './party';
export { privateIncomeKind, readsAsWork, SMALL_CENTS, type PrivateIncome } from './private-income';
export { privateNoteIn } from './private-notes';
export { stateNamedIn, taxAgencyOf } from './tax-agency';
export { BANK_WORDS, GENERIC_WORDS, isBusinessWord, wordSet, wordsIn } from './words';
