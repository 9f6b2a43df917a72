// The pickers, the share sheet and the print service: system screens that only a real phone has.
import { device } from '../device';
import { File, Paths } from './file-system';

function pickedAssets(describe) {
  if (!device.fileToPick) return { canceled: true, assets: null };
  const { name, mimeType, bytes } = device.fileToPick;
  const file = new File(Paths.cache, name);
  file.write(bytes);
  return { canceled: false, assets: [{ uri: file.uri, mimeType, ...describe(file) }] };
}

export const getDocumentAsync = async () => pickedAssets(({ name, size }) => ({ name, size }));

export const launchImageLibraryAsync = async () =>
  pickedAssets(({ name, size }) => ({ fileName: name, fileSize: size }));

export const UIImagePickerPreferredAssetRepresentationMode = {};

export async function shareAsync(uri, { mimeType }) {
  const file = new File(uri);
  device.shared.push({ name: file.name, mimeType, bytes: Buffer.from(await file.bytes()) });
}

export async function printToFileAsync({ html }) {
  const file = new File(Paths.cache, `print-${device.printed.push(html)}.pdf`);
  file.write(`%PDF-1.4\n${html}`);
  return { uri: file.uri };
}
