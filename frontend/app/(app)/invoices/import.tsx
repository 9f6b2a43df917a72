export { ImportInvoicesScreen as default } from '@/features/invoices/screens/ImportInvoicesScreen';
