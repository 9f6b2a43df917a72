export { ImportTripsScreen as default } from '@/features/trips/screens/ImportTripsScreen';
