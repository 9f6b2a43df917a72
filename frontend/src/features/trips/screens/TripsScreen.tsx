import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';

import { LongList } from '@/components/LongList';
import {
  Badge,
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
import { Paywall, useHasPro } from '@/features/billing';
import { PendingMark } from '@/features/sync';
import { useEstimateInput } from '@/features/taxes';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { mileageLog, routeOf, type PricedTrip } from '@bookkeeping/core/mileage';
import {
  countOf,
  formatCount,
  formatDay,
  formatMoney,
  isLive,
  yearRange,
  yearToDate,
} from '@bookkeeping/core/model';
import { asFiled, scheduleCOf } from '@bookkeeping/core/tax';

import { TripActions } from '../components/TripActions';
import { Vehicles } from '../components/Vehicles';

export function TripsScreen() {
  const [year] = useViewedYear();
  const hasPro = useHasPro();
  const current = useEstimateInput();
  const input = useMemo(() => asFiled({ ...current, year }), [current, year]);
  const { tables, on: today } = input;
  const { trips } = current.books;
  const listed = useMemo(
    () => mileageLog(trips, tables, yearRange(year)).trips.reverse(),
    [trips, tables, year],
  );
  const soFar = useMemo(
    () => mileageLog(input.books.trips, tables, yearToDate(year, today)),
    [input.books.trips, tables, year, today],
  );
  const { car } = useMemo(() => scheduleCOf(input), [input]);
  const isWalled = !hasPro && !trips.some(isLive);

  return (
    <Screen eyebrow="Mileage" title="Trips" actions={<YearSwitcher />} underMore fixed>
      <LongList
        data={listed}
        // Its head holds sheets, whose buttons must answer while the keyboard is up.
        keyboardShouldPersistTaps="handled"
        keyExtractor={(trip) => trip.id}
        renderItem={({ item }) => <TripRow trip={item} />}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {isWalled && <Paywall reason="trips" />}
            {!hasPro && !isWalled && (
              <Notice
                icon="sparkles"
                title="Upgrade to Pro"
                message="New trips need Pro. These still count."
                action={{ label: 'See Pro', onPress: () => router.push('/upgrade') }}
              />
            )}
            <MetricRow>
              <MetricCard
                label="Miles"
                icon="speedometer-outline"
                value={formatCount(soFar.miles)}
                hint={`In ${year}`}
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
            {hasPro && <TripActions />}
            <Vehicles year={year} />
            {listed.length > 0 && (
              <SectionLabel>{`${countOf(listed.length, 'trip')} in ${year}`}</SectionLabel>
            )}
          </View>
        }
        ListEmptyComponent={
          hasPro ? (
            <EmptyState
              icon="car-outline"
              title={`No trips in ${year}`}
              message="Log the miles that you drive for work, and each one lowers your tax estimate."
            />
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
      subtitle={routeOf(trip)}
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
