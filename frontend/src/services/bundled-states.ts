// A lazy part takes its file's name, by which the web build counts this one into the first download.
export * from '@bookkeeping/core/tax/states/tables';
