import { useState } from 'react';

import { Button } from '@/components/ui';

import { HistorySheet, type HistoryProps } from './HistorySheet';

/** Opens what changed in a row, when and where, with a way back to each version. */
export function HistoryButton({ className, ...row }: HistoryProps & { className?: string }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label="History"
        icon="time-outline"
        variant="secondary"
        className={className}
        onPress={() => setOpen(true)}
      />
      {isOpen && <HistorySheet {...row} onClose={() => setOpen(false)} />}
    </>
  );
}
