import { Platform } from 'react-native';

/** What history calls this device. It names the kind only, and nothing that identifies it. */
export function deviceName(): string {
  if (Platform.OS !== 'ios') return 'Android app';
  return Platform.isPad ? 'iPad app' : 'iPhone app';
}
