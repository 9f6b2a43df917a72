export { AppFrame as default } from '@/features/navigation/components/AppFrame';

// A link straight to a form still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
