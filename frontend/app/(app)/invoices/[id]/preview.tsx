export { PreviewScreen as default } from '@/features/invoices/screens/PreviewScreen';
