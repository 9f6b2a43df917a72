// What the importers of one file at a time share: choosing it, and the preview's frame.
import { useMutation } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import { Fragment, useEffect, type ReactNode } from 'react';

import { DropTarget } from '@/components/DropTarget';
import { Button, Screen, useFeedback } from '@/components/ui';
import { pickDocument, type PickedFile } from '@/services/files';
import { checkFileSize } from '@bookkeeping/core/files/tables';

import { takeHandedFile } from '../hand-over';
import { Refusal } from './Refusal';

interface Page {
  title: string;
  back: Href;
}

export interface OpenedFile<Content> {
  name: string;
  content: Content;
  page: Page;
  chooseAnother: () => void;
  close: () => void;
}

interface FileImportProps<Content> extends Page {
  /** Throws an error that is fit to show. */
  open: (bytes: Uint8Array) => Content | Promise<Content>;
  preview: (file: OpenedFile<Content>) => ReactNode;
  /** Shows in place of everything else, while the plan does not allow this import. */
  paywall?: ReactNode;
  /** What shows until a file is open. Its button takes `choose`. */
  children: (choose: { busy: boolean; onPress: () => void }) => ReactNode;
}

export function FileImport<Content>({
  open,
  preview,
  paywall,
  children,
  ...page
}: FileImportProps<Content>) {
  const { toastError } = useFeedback();
  const { data, error, isPending, submittedAt, variables, mutate, reset } = useMutation({
    async mutationFn({ name, size, read }: PickedFile) {
      checkFileSize(size);
      return { name, content: await open(await read()) };
    },
  });

  async function choose() {
    const picked = await pickDocument().catch(toastError);
    if (picked) mutate(picked);
  }

  useEffect(() => {
    const handed = takeHandedFile();
    if (handed) mutate(handed);
  }, [mutate]);

  if (paywall)
    return (
      <Screen narrow {...page}>
        {paywall}
      </Screen>
    );
  if (data) {
    const file = { ...data, page, chooseAnother: choose, close: reset };
    return <Fragment key={submittedAt}>{preview(file)}</Fragment>;
  }
  return (
    <Screen narrow {...page}>
      {error && variables && <Refusal file={variables} error={error} />}
      {children({ busy: isPending, onPress: choose })}
      <DropTarget label="Drop a file to import it" onFiles={([file]) => mutate(file)} />
    </Screen>
  );
}

interface FilePreviewProps {
  file: OpenedFile<unknown>;
  footer: ReactNode;
  children: ReactNode;
}

export function FilePreview({ file, footer, children }: FilePreviewProps) {
  return (
    <Screen narrow {...file.page} eyebrow={file.name} footer={footer}>
      {children}
      <Button variant="plain" label="Choose another file" onPress={file.chooseAnother} />
    </Screen>
  );
}
