import { useQueries } from '@tanstack/react-query';

import { useRows } from '@/hooks/use-books';
import { useOpenSession } from '@/providers/use-session';
import { EVERY_HOUR } from '@/providers/use-tax-tables';
import { downloadStateTables, readLocalStateTables } from '@/services/tax-tables';
import type { StateCode } from '@bookkeeping/core/model';
import { hasIncomeTax, type KnownStates } from '@bookkeeping/core/tax';

const combine = (results: { data?: KnownStates }[]): KnownStates =>
  Object.assign({}, ...results.map(({ data }) => data));

/** The tables of the states that the books name, and of `also`: the server's, or else the device's. */
export function useStateTables(also?: StateCode | null): KnownStates {
  const { api, saved } = useOpenSession();
  const named = new Set([also, ...useRows('tax_years').map(({ state }) => state)]);
  const codes = [...named].filter((code) => code != null).filter(hasIncomeTax);

  return useQueries({
    combine,
    queries: codes.flatMap((code) => [
      {
        queryKey: ['state-tables', code, 'local'],
        queryFn: async () => ({ [code]: await readLocalStateTables(saved.server, code) }),
        staleTime: Infinity,
      },
      {
        queryKey: ['state-tables', code, 'served'],
        queryFn: async () => ({ [code]: await downloadStateTables(api, saved.server, code) }),
        ...EVERY_HOUR,
      },
    ]),
  });
}
