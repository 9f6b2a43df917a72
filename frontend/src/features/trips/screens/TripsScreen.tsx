import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Button,
  EmptyState,
  ListRow,
  MetricCard,
  MetricRow,
  Notice,
  Screen,
  SectionLabel,
  Text,
  YearSwitcher,
} from '@/components/ui';
import { Paywall } from '@/features/billing/components/Paywall';
import { useHasPro } from '@/features/billing/hooks/use-access';
import { PendingMark } from '@/features/sync';
import { useEstimateInput } from '@/features/taxes/hooks/use-worksheet';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { mileageLog, type PricedTrip } from '@bookkeeping/core/mileage';
import {
  countOf,
  formatCount,
  formatDay,
  formatMoney,
  yearRange,
  yearToDate,
} from '@bookkeeping/core/model';
import { scheduleCOf } from '@bookkeeping/core/tax';

export function TripsScreen() {
  const [year] = useViewedYear();
  const hasPro = useHasPro();
  const input = useEstimateInput();
  const { tables, on: today } = input;
  const { trips } = input.books;
  const listed = useMemo(
    () => mileageLog(trips, tables, yearRange(year)).trips.reverse(),
    [trips, tables, year],
  );
  const soFar = useMemo(
    () => mileageLog(trips, tables, yearToDate(year, today)),
    [trips, tables, year, today],
  );
  const { car } = useMemo(() => scheduleCOf({ ...input, year }), [input, year]);
  const addButton = hasPro && (
    <Button
      small={listed.length > 0}
      label="Log a trip"
      icon="add"
      onPress={() => router.push('/trips/new')}
    />
  );

  return (
    <Screen eyebrow="Mileage" title="Trips" actions={<YearSwitcher />} underMore fixed>
      <FlashList
        data={listed}
        keyExtractor={(trip) => trip.id}
        renderItem={({ item }) => <TripRow trip={item} />}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {!hasPro && <Paywall reason="trips" />}
            <MetricRow>
              <MetricCard
                label="Miles"
                icon="speedometer-outline"
                value={formatCount(soFar.miles)}
                hint={`In ${year}, to date`}
              />
              <MetricCard
                label="Deduction"
                icon="cut-outline"
                value={formatMoney(soFar.deduction_cents)}
                hint={soFar.rate_pending ? 'At the latest known rate' : 'At the IRS mileage rate'}
              />
            </MetricRow>
            {car.method === 'actual' && car.trips_cents > 0 && (
              <Notice
                message={`${year} deducts your car costs instead of these trips. You can change that under Taxes.`}
              />
            )}
            {listed.length > 0 && (
              <View className="-mb-1 flex-row flex-wrap items-center justify-between">
                <SectionLabel>{`${countOf(listed.length, 'trip')} in ${year}`}</SectionLabel>
                {addButton}
              </View>
            )}
          </View>
        }
        ListEmptyComponent={
          hasPro ? (
            <EmptyState
              icon="car-outline"
              title={`No trips in ${year}`}
              message="Log the miles that you drive for work, and each one lowers your tax estimate."
            >
              {addButton}
            </EmptyState>
          ) : null
        }
      />
    </Screen>
  );
}

function TripRow({ trip }: { trip: PricedTrip }) {
  return (
    <ListRow
      card
      className="mb-2"
      icon="car-outline"
      title={trip.purpose || 'Trip'}
      subtitle={[trip.from_label, trip.to_label].filter(Boolean).join(' to ')}
      amount={formatMoney(trip.deduction_cents)}
      onPress={() => router.push(`/trips/${trip.id}`)}
      footer={
        <>
          <Text variant="hint">{formatDay(trip.date)}</Text>
          <Badge label={countOf(trip.miles, 'mile')} />
          {trip.rate_pending && <Badge label="Rate pending" tone="caution" />}
          <PendingMark table="trips" id={trip.id} />
        </>
      }
    />
  );
}
