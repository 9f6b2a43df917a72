import { useState } from 'react';
import { View } from 'react-native';

import { Column, Columns, Notice, Screen, SectionLabel, Text, YearSwitcher } from '@/components/ui';
import { ReviewNotice } from '@/features/review/components/ReviewNotice';
import {
  caveatsOf,
  DISCLAIMER,
  LEFT_OUT,
  paymentDueIn,
  type PaymentFields,
} from '@bookkeeping/core/tax';

import { Breakdown } from '../components/Breakdown';
import { BuildUpChart } from '../components/BuildUpChart';
import { CarCard } from '../components/CarCard';
import { EstimateNotices } from '../components/EstimateNotices';
import { HomeOfficeCard } from '../components/HomeOfficeCard';
import { LowerTaxCard } from '../components/LowerTaxCard';
import { MethodCard } from '../components/MethodCard';
import { PayCard } from '../components/PayCard';
import { PaymentList } from '../components/PaymentList';
import { PaymentSheet } from '../components/PaymentSheet';
import { QuarterCards } from '../components/QuarterCards';
import { SetAsideCard } from '../components/SetAsideCard';
import { TaxFiles } from '../components/TaxFiles';
import { UnpaidNotice } from '../components/UnpaidNotice';
import { useTaxesYear } from '../hooks/use-taxes-year';
import { useNextPayments, useWorksheet } from '../hooks/use-worksheet';

export function TaxesScreen() {
  const [year, setYear] = useTaxesYear();
  const worksheet = useWorksheet(year);
  const { next, unpaid } = useNextPayments();
  const [editing, setEditing] = useState<PaymentFields>();

  // A closed year answers for itself. Otherwise the calendar decides, also across New Year.
  const payment = year < next.year ? paymentDueIn(worksheet) : next;
  const { quarter, amount_cents } = payment;
  const record = () =>
    setEditing({ tax_year: payment.year, quarter, amount_cents, date: worksheet.on });

  return (
    <Screen
      eyebrow="Federal"
      title="Taxes"
      subtitle={DISCLAIMER}
      actions={<YearSwitcher startAt={year} />}
    >
      {unpaid && unpaid.year !== year && (
        <UnpaidNotice payment={unpaid} onOpen={() => setYear(unpaid.year)} />
      )}
      <ReviewNotice />
      <Columns>
        <Column main>
          <PayCard payment={payment} viewedYear={year} onRecord={record} />
        </Column>
        <Column>
          <SetAsideCard worksheet={worksheet} />
        </Column>
      </Columns>
      <EstimateNotices worksheet={worksheet} />
      {caveatsOf(worksheet).map((caveat) => (
        <Notice key={caveat} message={caveat} />
      ))}
      <QuarterCards worksheet={worksheet} />
      <CarCard worksheet={worksheet} />
      <View className="gap-3 lg:flex-row-reverse">
        <Column>
          <PaymentList year={year} onOpen={setEditing} />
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
            {LEFT_OUT[worksheet.method]}
          </Text>
        </Column>
      </View>
      {editing && <PaymentSheet payment={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
