import { Platform } from 'react-native';

export { AppFrame as default } from '@/features/navigation/components/AppFrame';

// On a phone, a link straight to a form has the tabs behind it. A browser has its own history.
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };
