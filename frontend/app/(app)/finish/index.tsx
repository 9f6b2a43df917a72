import { laterScreen } from '@/screens';

export default laterScreen('FinishScreen');
