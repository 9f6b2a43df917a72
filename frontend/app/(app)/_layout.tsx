import { Platform } from 'react-native';

import { AppFrame } from '@/features/navigation/components/AppFrame';
import { usePreloadedScreens } from '@/screens';

export { ErrorScreen as ErrorBoundary } from '@/features/navigation/screens/ErrorScreen';

// On a phone, a link straight to a form has the tabs behind it. A browser has its own history.
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };

export default function AppLayout() {
  usePreloadedScreens();
  return <AppFrame />;
}
