export * from './differences';
export { FILING_TABLES, filingChanges, reopenYears, type FilingBooks } from './filing';
export { booksAsFiled, filingOf, openRows } from '../ledger/filed-years';
