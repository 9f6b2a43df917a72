import { memo } from 'react';

import { HomeScreen } from '@/features/home/screens/HomeScreen';

export default memo(HomeScreen);
