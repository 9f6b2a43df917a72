export { ImportInvoicesScreen as default } from '@/features/invoice-import/screens/ImportInvoicesScreen';
