export { AccountsScreen as default } from '@/features/accounts/screens/AccountsScreen';
