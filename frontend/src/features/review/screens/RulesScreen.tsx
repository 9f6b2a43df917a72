import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Badge, Button, EmptyState, ListRow, RowGroup, Screen } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import {
  alphabetically,
  ascending,
  byId,
  countOf,
  groupBy,
  live,
  type Rule,
} from '@bookkeeping/core/model';

import { RowsSheet } from '../components/RowsSheet';
import { RuleSheet } from '../components/RuleSheet';
import { describeFiling } from '../words';

export function RulesScreen() {
  const books = useLedger('rules', 'categories');
  const rules = live(books.rules).sort((a, b) => alphabetically(a.contains, b.contains));
  const filedBy = useMemo(() => {
    const filed = books.ledger.rows.filter(({ rule_id }) => rule_id);
    return groupBy(
      filed.sort((a, b) => ascending(b.date, a.date)),
      ({ rule_id }) => rule_id,
    );
  }, [books]);
  const [editing, setEditing] = useState<{ rule?: Rule }>();
  const [opened, open] = useState<Rule>();
  const openedRows = opened && filedBy.get(opened.id);

  const categories = byId(books.categories);
  function filingOf({ category_id, business_pct }: Rule) {
    const category = categories.get(category_id);
    return category ? { category, business_pct } : null;
  }

  return (
    <Screen
      narrow
      back="/settings"
      eyebrow="Settings"
      title="Rules"
      subtitle="These vendors are filed for you, with no review."
      actions={<Button small label="New rule" icon="add" onPress={() => setEditing({})} />}
    >
      {rules.length === 0 ? (
        <EmptyState
          icon="flash"
          title="No rules yet"
          message="Add one here, or open a vendor in To review and turn on “Always file”."
        />
      ) : (
        <RowGroup>
          {rules.map((rule) => {
            const filing = filingOf(rule);
            const count = filedBy.get(rule.id)?.length;
            return (
              <View key={rule.id} className="flex-row items-center">
                <ListRow
                  className="flex-1"
                  title={rule.contains}
                  subtitle={filing ? describeFiling(filing) : undefined}
                  footer={
                    filing?.category.archived && <Badge label="Paused: its category is archived" />
                  }
                  onPress={() => setEditing({ rule })}
                />
                {count !== undefined && (
                  <Button
                    small
                    variant="tinted"
                    className="mr-3"
                    label={countOf(count, 'row')}
                    aria-label={`${countOf(count, 'row')} filed by ${rule.contains}`}
                    onPress={() => open(rule)}
                  />
                )}
              </View>
            );
          })}
        </RowGroup>
      )}
      {editing && <RuleSheet rule={editing.rule} onClose={() => setEditing(undefined)} />}
      {openedRows && (
        <RowsSheet
          title={`Filed by “${opened.contains}”`}
          rows={openedRows}
          filing={filingOf(opened)}
          onClose={() => open(undefined)}
        />
      )}
    </Screen>
  );
}
