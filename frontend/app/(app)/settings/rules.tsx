import { laterScreen } from '@/screens';

export default laterScreen('RulesScreen');
