import { Platform, Share } from 'react-native';

/** Many desktop browsers have no share sheet. */
export const canShareText = () => Platform.OS !== 'web' || 'share' in navigator;

export const shareText = (subject: string, message: string) =>
  Share.share({ title: subject, message }, { subject }).catch((error: Error) => {
    // This is how a browser says that the user closed the sheet.
    if (error.name !== 'AbortError') throw error;
  });
