export { LowerTaxScreen as default } from '@/features/taxes/screens/LowerTaxScreen';
