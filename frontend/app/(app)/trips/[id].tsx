export { EditTripScreen as default } from '@/features/trips/screens/EditTripScreen';
