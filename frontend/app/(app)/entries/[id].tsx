export { EditEntryScreen as default } from '@/features/entries/screens/EditEntryScreen';
