export { EntriesScreen as default } from '@/features/entries/screens/EntriesScreen';
