export { ledgerKeeper, ledgerOf, withLedger } from './ledger';
export * from './lookup';
export { rowAlone } from './row';
export { ledgerAfter, tablesAfter } from './trial';
export * from './types';
