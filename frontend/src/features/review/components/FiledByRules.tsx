import { router } from 'expo-router';
import { useMemo } from 'react';

import { ListRow } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { countOf } from '@bookkeeping/core/model';

/** Says that some rows never waited, and leads to them. */
export function FiledByRules() {
  const { rows } = useLedger().ledger;
  const count = useMemo(() => rows.filter(({ rule_id }) => rule_id).length, [rows]);
  return (
    count > 0 && (
      <ListRow
        card
        icon="flash"
        title={`Your rules filed ${countOf(count, 'row')}`}
        subtitle="See them, or change them"
        onPress={() => router.push('/settings/rules')}
      />
    )
  );
}
