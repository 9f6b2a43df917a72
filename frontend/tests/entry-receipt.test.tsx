import { device, openApp, press, see, waitFor } from './support';

test('a PDF becomes an entry’s receipt, and goes to the share sheet to be viewed', async () => {
  const id = crypto.randomUUID();
  const owner = await openApp({ path: `/entries/${id}`, rows: { entries: [{ id }] } });
  const bytes = Buffer.from('%PDF-1.4 receipt');
  device.fileToPick = { name: 'order.pdf', mimeType: 'application/pdf', bytes };
  await press('Attach a file');
  await see('PDF receipt');
  await press('View receipt');
  await waitFor(() =>
    expect(device.shared).toMatchObject([{ mimeType: 'application/pdf', bytes }]),
  );

  await press('Save');
  await waitFor(async () => expect(await owner.stored('receipts')).toHaveLength(1));
});
