export { ReminderScreen as default } from '@/features/invoices/screens/ReminderScreen';
