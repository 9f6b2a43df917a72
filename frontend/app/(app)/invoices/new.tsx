export { NewInvoiceScreen as default } from '@/features/invoices/screens/NewInvoiceScreen';
