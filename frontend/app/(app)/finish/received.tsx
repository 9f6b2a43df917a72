import { laterScreen } from '@/screens';

export default laterScreen('ReceivedFormsScreen');
