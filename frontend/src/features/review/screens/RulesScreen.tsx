import { useState } from 'react';

import { Button, EmptyState, ListRow, RowGroup, Screen } from '@/components/ui';
import { useBooks, useRows } from '@/hooks/use-books';
import { alphabetically, byId, type Rule } from '@bookkeeping/core/model';

import { RuleSheet } from '../components/RuleSheet';
import { describeFiling } from '../words';

export function RulesScreen() {
  const rules = [...useRows('rules')].sort((a, b) => alphabetically(a.contains, b.contains));
  const categories = byId(useBooks('categories').categories);
  const [editing, setEditing] = useState<{ rule?: Rule }>();

  return (
    <Screen
      narrow
      back="/settings"
      eyebrow="Settings"
      title="Rules"
      subtitle="Imports file these vendors for you."
      actions={<Button small label="New rule" icon="add" onPress={() => setEditing({})} />}
    >
      {rules.length === 0 ? (
        <EmptyState
          icon="flash"
          title="No rules yet"
          message="Add one here, or turn on “Always file this vendor here” as you review an import."
        />
      ) : (
        <RowGroup>
          {rules.map((rule) => {
            const category = categories.get(rule.category_id);
            return (
              <ListRow
                key={rule.id}
                icon="flash"
                title={rule.contains}
                subtitle={category && describeFiling({ category, business_pct: rule.business_pct })}
                onPress={() => setEditing({ rule })}
              />
            );
          })}
        </RowGroup>
      )}
      {editing && <RuleSheet rule={editing.rule} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
