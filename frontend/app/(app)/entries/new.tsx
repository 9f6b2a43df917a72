export { NewEntryScreen as default } from '@/features/entries/screens/NewEntryScreen';
