import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, Card, CardHead, Notice, Text } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { formatMoney } from '@bookkeeping/core/model';
import { answersToBorrow, householdCopy, type Worksheet } from '@bookkeeping/core/tax';

import { useSaveSettings } from '../hooks/use-save-settings';
import { useWorksheet } from '../hooks/use-worksheet';

interface NoticeProps {
  worksheet: Worksheet;
}

function UnansweredYear({ worksheet: { year, settings } }: NoticeProps) {
  const source = answersToBorrow(useBooks('profiles', 'tax_years'), year);
  const saveSettings = useSaveSettings(year);
  if (source?.method !== 'brackets') return null;
  return (
    <Notice
      tone="caution"
      title={`Your household is not counted in ${year}`}
      message={`Its income tax is a flat ${settings.income_tax_rate}% for now.`}
      action={{
        label: `Copy ${source.year}'s answers`,
        onPress: () => saveSettings(householdCopy(source, year)),
      }}
    />
  );
}

function OfficeShareQuestion({ worksheet: { year, to_date, settings } }: NoticeProps) {
  const saveSettings = useSaveSettings(year);
  return (
    <Card role="group" aria-label="Your office's share">
      <CardHead icon="home-outline" tone="caution" title="How much of your home is an office?" />
      <Text>
        You filed {formatMoney(to_date.home_office.home_costs_cents)} of home costs in {year}. Space
        that you use only for work deducts its share of them.
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          label="Give the sizes"
          onPress={() => router.push('/taxes/refine?step=home&open=home_office')}
        />
        <Button
          small
          variant="secondary"
          label={settings.home_office_sqft > 0 ? 'Keep the simplified rate' : 'I have no office'}
          onPress={() => saveSettings({ home_office_method: 'simplified' })}
        />
      </View>
    </Card>
  );
}

/** Only offered, since nothing that happens in one year moves another by itself. */
function CarryOffer({ worksheet: { year } }: NoticeProps) {
  const left = useWorksheet(year - 1).to_date.home_office.carry_forward_cents;
  const saveSettings = useSaveSettings(year);
  if (left === 0) return null;
  return (
    <Notice
      icon="home-outline"
      message={`${year - 1} could not deduct ${formatMoney(left)} of your home office's costs.`}
      action={{
        label: `Count it in ${year}`,
        onPress: () => saveSettings({ home_carryover_cents: left }),
      }}
    />
  );
}

/** What the estimate still needs to hear from the user, each with the way to tell it. */
export function EstimateNotices({ worksheet }: NoticeProps) {
  const { in_use, filed_on, to_date, settings } = worksheet;
  if (filed_on) return null;
  const mayCarry = settings.home_sqft > 0 && settings.home_carryover_cents === 0;
  return (
    <>
      {in_use && <UnansweredYear worksheet={worksheet} />}
      {to_date.home_office.needs_share && <OfficeShareQuestion worksheet={worksheet} />}
      {mayCarry && <CarryOffer worksheet={worksheet} />}
    </>
  );
}
