import { BUNDLED_TABLES } from '@bookkeeping/core/tax-tables';

export const useTaxTables = () => BUNDLED_TABLES;
