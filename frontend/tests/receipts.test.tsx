import JSZip from 'jszip';

import { choose, device, openApp, press, screen, see, setOnline, visit, waitFor } from './support';

const PHOTO = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16, ...Buffer.from('JFIF\0')]);
const mockCamera = { granted: true, photo: PHOTO };

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  const { File, Paths } = jest.requireActual('expo-file-system');
  async function takePictureAsync() {
    const file = new File(Paths.cache, 'photo.jpg');
    file.write(mockCamera.photo);
    return { uri: file.uri };
  }
  function CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({ takePictureAsync }));
    useEffect(() => void onCameraReady(), [onCameraReady]);
    return null;
  }
  return { CameraView, useCameraPermissions: () => [{ granted: mockCamera.granted }] };
});

jest.mock('expo-image-manipulator', () => {
  function manipulate(source) {
    const uri = source.uri ?? source;
    const image = {
      uri,
      width: 3000,
      height: 4000,
      release() {},
      saveAsync: async () => ({ uri }),
    };
    const context = { release() {}, resize: () => context, renderAsync: async () => image };
    return context;
  }
  return { ImageManipulator: { manipulate }, SaveFormat: {} };
});

jest.mock('expo-mlkit-ocr', () => {
  const lines = [
    'Paper Depot',
    '03/12/2026',
    'Toner 45.00',
    'Subtotal 45.00',
    'Tax 3.60',
    'Total 48.60',
    'Visa 48.60',
  ].map((text, row) => ({
    text,
    boundingBox: { x: 0, y: row * 40, width: 300, height: 30 },
    elements: [],
  }));
  return { recognizeText: async () => ({ blocks: [{ lines }] }) };
});

beforeEach(() => {
  mockCamera.granted = true;
});

async function scanAndSave() {
  await press('Take photo');
  await screen.findByDisplayValue('48.60');
  await choose('Category', 'Supplies');
  await press('Save');
  await see('Expense saved');
}

test('acceptance check 4: Receipt scan', async () => {
  const owner = await openApp({ path: '/scan' });
  await scanAndSave();

  await waitFor(async () => expect(await owner.stored('entries')).toHaveLength(1));
  const [receipt] = await owner.stored('receipts');
  expect(await owner.stored('entries')).toMatchObject([
    {
      type: 'expense',
      date: '2026-03-12',
      amount_cents: 4860,
      vendor: 'Paper Depot',
      items: 'Toner',
      payment_method: 'card',
      receipt_id: receipt.id,
    },
  ]);
});

test('acceptance check 5: Camera refused', async () => {
  mockCamera.granted = false;
  await openApp({ path: '/scan' });
  await see('Camera access is off');
  await see('Enter manually');

  device.fileToPick = { name: 'receipt.jpg', mimeType: 'image/jpeg', bytes: PHOTO };
  await press('Choose from library');
  expect(await screen.findByDisplayValue('48.60')).toBeTruthy();
});

test('acceptance check 12: Export', async () => {
  await openApp({ path: '/scan', rows: { receipts: [{ image_key: 'never-uploaded' }] } });
  setOnline(false);
  await scanAndSave();
  visit('/settings/export');
  await press('Export all data');
  await see('1 file could not be fetched');
  await see('Exported from this device alone');

  const zip = await JSZip.loadAsync(device.shared[0].bytes);
  const sheets =
    'profiles categories entries receipts clients trips invoices invoice_lines tax_payments goals bucket_plans';
  expect(Object.keys(zip.files)).toEqual(
    expect.arrayContaining(sheets.split(' ').map((name) => `${name}.csv`)),
  );
  expect([...(await zip.file('receipts/2026-03-12-paper-depot.jpg').async('uint8array'))]).toEqual([
    ...PHOTO,
  ]);
});
