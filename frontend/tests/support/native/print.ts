import { Platform } from 'react-native';

import { device } from '../device';
import { cacheFile } from './file-system';
import { refuse } from './refuse';

export async function printToFileAsync({ html, textZoom = device.textZoom }) {
  // The web view that prints is given no access to the app's files.
  if (/src="file:/.test(html)) refuse('ERR_PRINT', 'A picture from a file would be left out');
  device.printed.push(html);
  const size = Platform.OS === 'android' ? textZoom : 100;
  return { uri: cacheFile('Print', `%PDF-1.4\n% text at ${size}%\n${html}`).uri };
}
