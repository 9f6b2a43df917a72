export { ScanScreen as default } from '@/features/receipts/screens/ScanScreen';
