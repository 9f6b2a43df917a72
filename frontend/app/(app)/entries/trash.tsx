export { TrashScreen as default } from '@/features/entries/screens/TrashScreen';
