import { useState } from 'react';
import { View } from 'react-native';

import { Column, Columns, Notice, Screen, SectionLabel, Text, YearSwitcher } from '@/components/ui';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { useHasColumns } from '@/theme/use-theme';
import {
  amountsOwed,
  caveatsOf,
  DISCLAIMER,
  leftOutOf,
  owedBeside,
  paymentDueIn,
  suggestedPayment,
  taxingState,
  type PaymentFields,
} from '@bookkeeping/core/tax';

import { Breakdown } from '../components/Breakdown';
import { BuildUpChart } from '../components/BuildUpChart';
import { CarCard } from '../components/CarCard';
import { EstimateNotices } from '../components/EstimateNotices';
import { FiledNotice } from '../components/FiledNotice';
import { HomeOfficeCard } from '../components/HomeOfficeCard';
import { LowerTaxCard } from '../components/LowerTaxCard';
import { MethodCard } from '../components/MethodCard';
import { PayCard } from '../components/PayCard';
import { PaymentList } from '../components/PaymentList';
import { PaymentSheet } from '../components/PaymentSheet';
import { QuarterCards } from '../components/QuarterCards';
import { RemindersCard } from '../components/Reminders';
import { SetAsideCard } from '../components/SetAsideCard';
import { StatePayments } from '../components/StatePayments';
import { TaxFiles } from '../components/TaxFiles';
import { UnpaidNotice } from '../components/UnpaidNotice';
import { useNextPayments, useWorksheet } from '../hooks/use-worksheet';

export function TaxesScreen() {
  const [year, setYear] = useViewedYear();
  const worksheet = useWorksheet(year);
  const lastYear = owedBeside(year, useNextPayments());
  const hasColumns = useHasColumns();
  const [editing, setEditing] = useState<PaymentFields>();

  function record() {
    const payment = paymentDueIn(worksheet);
    const { authority, quarter } = amountsOwed(payment)[0] ?? payment;
    setEditing(suggestedPayment(worksheet, authority, quarter));
  }

  return (
    <Screen
      eyebrow={taxingState(worksheet) ? 'Federal and state' : 'Federal'}
      title="Taxes"
      subtitle={DISCLAIMER}
      actions={<YearSwitcher />}
    >
      {lastYear && <UnpaidNotice payment={lastYear} onOpen={() => setYear(lastYear.year)} />}
      <FiledNotice />
      <Columns>
        <Column main>
          <PayCard worksheet={worksheet} onRecord={record} />
        </Column>
        <Column>
          <SetAsideCard worksheet={worksheet} />
          {hasColumns && <StatePayments worksheet={worksheet} />}
        </Column>
      </Columns>
      <EstimateNotices worksheet={worksheet} />
      {caveatsOf(worksheet).map((caveat) => (
        <Notice key={caveat} message={caveat} />
      ))}
      <QuarterCards worksheet={worksheet} />
      {!hasColumns && <StatePayments worksheet={worksheet} />}
      <CarCard worksheet={worksheet} />
      <View className="gap-3 lg:flex-row-reverse">
        <Column>
          <PaymentList worksheet={worksheet} onOpen={setEditing} />
          <RemindersCard />
          <BuildUpChart months={worksheet.months} />
          <MethodCard worksheet={worksheet} />
          <LowerTaxCard worksheet={worksheet} />
          <HomeOfficeCard worksheet={worksheet} />
          <TaxFiles worksheet={worksheet} />
        </Column>
        <Column main>
          <View className="-mb-1">
            <SectionLabel>How it adds up</SectionLabel>
          </View>
          <Breakdown worksheet={worksheet} />
          <Text variant="hint" className="px-1">
            {leftOutOf(worksheet)}
          </Text>
        </Column>
      </View>
      {editing && <PaymentSheet payment={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
