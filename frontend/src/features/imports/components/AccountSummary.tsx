import { View } from 'react-native';

import { Field } from '@/components/form';
import {
  Button,
  Card,
  Divider,
  FigureLine,
  Icon,
  Notice,
  optionsOf,
  Segmented,
  Text,
} from '@/components/ui';
import { proofNotes, type PlannedAccount, type ProofNote } from '@bookkeeping/core/books/batch';
import { ACCOUNT_USE_LABELS } from '@bookkeeping/core/books/words';
import { countOf, formatDay, formatMoney, type Account } from '@bookkeeping/core/model';

const USES = optionsOf(ACCOUNT_USE_LABELS);

const USE_HINTS: Record<Account['use'], string> = {
  mixed: 'Only clear business costs will be suggested.',
  business: 'Meals, fuel and shopping will be suggested too.',
};

function Proof({ standing, text }: ProofNote) {
  if (standing === 'off') return <Notice tone="caution" message={text} />;
  const isProved = standing === 'proved';
  return (
    <View className="flex-row gap-2">
      <Icon
        size={17}
        name={isProved ? 'checkmark-circle' : 'information-circle-outline'}
        color={isProved ? 'positive' : 'muted'}
      />
      <Text variant="hint" color={isProved ? 'positive' : 'muted'} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

interface AccountSummaryProps {
  account: PlannedAccount;
  onUse: (use: Account['use']) => void;
  onChange: () => void;
}

/** What a batch adds to one account, and how sure that is. */
export function AccountSummary({ account, onUse, onChange }: AccountSummaryProps) {
  const { name, parts, period, rows, use } = account;
  const days = [...new Set([period.from, period.to])].map(formatDay).join(' to ');

  return (
    <Card role="group" aria-label={name}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="heading" level={2}>
            {name}
          </Text>
          <Text variant="hint">
            {parts.length > 1 ? `${days} · ${countOf(parts.length, 'statement')}` : days}
          </Text>
        </View>
        <Button
          small
          variant="tinted"
          label="Change"
          aria-label={`Change ${name}`}
          onPress={onChange}
        />
      </View>
      {rows.length > 0 ? (
        <View className="gap-1.5">
          <FigureLine
            total
            label="Money in"
            value={formatMoney(account.in_cents)}
            color="positive"
          />
          <FigureLine total label="Money out" value={formatMoney(account.out_cents)} />
        </View>
      ) : (
        <Text>All of this is in your books already.</Text>
      )}
      {proofNotes(parts).map((note) => (
        <Proof key={note.text} {...note} />
      ))}
      {account.isNew && (
        <>
          <Divider />
          <Field label="What do you use this account for?" hint={USE_HINTS[use]}>
            <Segmented
              label={`What you use ${name} for`}
              options={USES}
              value={use}
              onChange={onUse}
            />
          </Field>
        </>
      )}
    </Card>
  );
}
