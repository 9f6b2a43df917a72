import { useQuery } from '@tanstack/react-query';

import { useToday } from '@/hooks/use-today';
import { downloadTaxTables, readCachedTaxTables } from '@/services/tax-tables';
import { yearOf } from '@bookkeeping/core/model';
import { BUNDLED_TABLES, type TaxTables } from '@bookkeeping/core/tax/tables';

import { useOpenSession } from './use-session';

const HOUR_MS = 3_600_000;
export const EVERY_HOUR = { staleTime: HOUR_MS, refetchInterval: HOUR_MS };

/** The server's tables; offline, those that it last gave; on a first start, the bundled ones. */
export function useTaxTables(): TaxTables {
  const { api, saved } = useOpenSession();
  const year = yearOf(useToday());

  const cached = useQuery({
    queryKey: ['tax-tables', 'cached'],
    queryFn: () => readCachedTaxTables(saved.server),
    staleTime: Infinity,
  });
  const served = useQuery({
    queryKey: ['tax-tables', 'served'],
    queryFn: () => downloadTaxTables(api, saved.server, year),
    ...EVERY_HOUR,
  });
  return served.data ?? cached.data ?? BUNDLED_TABLES;
}
