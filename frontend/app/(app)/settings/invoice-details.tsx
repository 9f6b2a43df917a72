export { InvoiceDetailsScreen as default } from '@/features/profile/screens/InvoiceDetailsScreen';
