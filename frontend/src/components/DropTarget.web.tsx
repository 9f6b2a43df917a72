import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { pickedFile } from '@/services/files/pick';

import type { DropTargetProps } from './DropTarget';
import { IconTile, Text } from './ui';

const asPicked = (file: File) =>
  pickedFile({ uri: URL.createObjectURL(file), name: file.name, type: file.type, size: file.size });

/** While its screen is in view, takes the files that are dropped anywhere in the window. */
export function DropTarget({ label, onFiles }: DropTargetProps) {
  // A drag enters the next element before it leaves the last.
  const [entered, setEntered] = useState(0);

  const onDrag = useLatestCallback((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    if (event.type === 'dragenter') setEntered((count) => count + 1);
    if (event.type === 'dragleave') setEntered((count) => Math.max(0, count - 1));
    if (event.type !== 'drop') return;
    setEntered(0);
    const [first, ...others] = [...event.dataTransfer.files].map(asPicked);
    if (first) onFiles([first, ...others]);
  });

  useFocusEffect(
    useCallback(() => {
      const listening = new AbortController();
      for (const type of ['dragenter', 'dragover', 'dragleave', 'drop'] as const) {
        window.addEventListener(type, onDrag, { signal: listening.signal });
      }
      return () => listening.abort();
    }, [onDrag]),
  );

  if (entered === 0) return null;
  return createPortal(
    <View
      pointerEvents="none"
      className="absolute inset-0 items-center justify-center bg-scrim p-6"
    >
      <View className="items-center gap-3 rounded-sheet border-2 border-dashed border-brand bg-card px-12 py-10">
        <IconTile large name="download-outline" tone="brand" />
        <Text variant="heading">{label}</Text>
      </View>
    </View>,
    document.body,
  );
}
