export { RefineScreen as default } from '@/features/taxes/screens/RefineScreen';
