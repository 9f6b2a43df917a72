export { NewTripScreen as default } from '@/features/trips/screens/NewTripScreen';
