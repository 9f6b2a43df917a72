export { RulesScreen as default } from '@/features/review/screens/RulesScreen';
