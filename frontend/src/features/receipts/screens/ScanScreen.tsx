import { Notice, Screen } from '@/components/ui';
import { receiptFileOf } from '@/features/entry-editor';
import type { PickedFile } from '@/services/files';
import { scalePhoto } from '@/services/images';

import { PhotoSources } from '../components/PhotoSources';
import { ReadingCard } from '../components/ReadingCard';
import { ScanBatch } from '../components/ScanBatch';
import { ScannedExpense } from '../components/ScannedExpense';
import { useScan } from '../hooks/use-scan';

const ofPhoto = (uri: string) => [{ name: 'Photo', open: () => scalePhoto(uri) }];

const ofFiles = (files: readonly PickedFile[]) =>
  files.map((file) => ({ name: file.name, open: () => receiptFileOf(file) }));

export function ScanScreen() {
  const scan = useScan();
  const [only, second] = scan.items;
  if (second) return <ScanBatch scan={scan} />;
  if (only?.scanned) return <ScannedExpense {...only.scanned} onRetake={scan.reset} />;

  return (
    <Screen
      narrow
      eyebrow="Entries"
      title="Scan a receipt"
      subtitle="Receipts are read right on your device."
      back="/"
    >
      {only?.refusal ? <Notice tone="negative" message={only.refusal} /> : null}
      {scan.reading ? (
        <ReadingCard {...scan.reading} onCancel={scan.reset} />
      ) : (
        <PhotoSources
          onTake={(take) => scan.start(() => take().then(ofPhoto))}
          onPick={(pick) => scan.start(() => pick().then(ofFiles))}
        />
      )}
    </Screen>
  );
}
