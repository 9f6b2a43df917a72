import { sumOf, type Trip } from '../model';

/** Miles are kept to one decimal. */
export const toTenths = (miles: number) => Math.round(miles * 10) / 10;

export const milesOf = (trips: readonly Pick<Trip, 'miles'>[]) =>
  toTenths(sumOf(trips, ({ miles }) => miles));

type Route = Pick<Trip, 'from_label' | 'to_label' | 'round_trip'>;

/** "Studio to Depot and back" */
export function routeOf({ from_label, to_label, round_trip }: Route): string {
  const route = [from_label, to_label].filter(Boolean).join(' to ');
  return round_trip ? `${route || 'There'} and back` : route;
}
