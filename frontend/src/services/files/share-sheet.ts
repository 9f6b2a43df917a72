import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { FileContent, ShareOutcome } from './types';

/** On iOS this never settles if the user chooses an app and then cancels there. */
export async function openShareSheet(
  uri: string,
  { name, type }: Omit<FileContent, 'bytes'>,
): Promise<ShareOutcome> {
  // Only React Native's own sheet tells of a cancel, and it takes a file only on iOS.
  if (Platform.OS === 'ios') {
    const { action } = await Share.share({ url: uri });
    return action === Share.sharedAction ? 'shared' : 'cancelled';
  }
  await shareAsync(uri, { mimeType: type, dialogTitle: name });
  return 'unknown';
}
