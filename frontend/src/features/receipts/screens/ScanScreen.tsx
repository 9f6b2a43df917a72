import { Screen } from '@/components/ui';

import { PhotoSources } from '../components/PhotoSources';
import { ReadingCard } from '../components/ReadingCard';
import { ScannedExpense } from '../components/ScannedExpense';
import { useScan } from '../hooks/use-scan';

export function ScanScreen() {
  const { state, scan, cancel } = useScan();
  if (state.step === 'confirming') return <ScannedExpense {...state} onRetake={cancel} />;

  return (
    <Screen
      narrow
      eyebrow="Entries"
      title="Scan a receipt"
      subtitle="Receipts are read right on your device."
      back="/"
    >
      {state.step === 'reading' ? (
        <ReadingCard {...state} onCancel={cancel} />
      ) : (
        <PhotoSources onPhoto={scan} />
      )}
    </Screen>
  );
}
