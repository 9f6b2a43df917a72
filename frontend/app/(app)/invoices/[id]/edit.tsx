export { EditInvoiceScreen as default } from '@/features/invoices/screens/EditInvoiceScreen';
