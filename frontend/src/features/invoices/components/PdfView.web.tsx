import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { PREVIEW_WIDTH } from '@bookkeeping/core/documents';

import type { InvoicePdf } from '../hooks/use-invoice-pdf';

export function PdfView({ pdf }: { pdf: InvoicePdf }) {
  // Browsers on an iPhone or iPad claim a viewer, but show only the first page in a frame.
  const hasViewer = navigator.pdfViewerEnabled && navigator.maxTouchPoints === 0;
  return hasViewer ? <FileView {...pdf} /> : <PageView label="Invoice PDF" page={pdf.page} />;
}

function FileView({ file }: InvoicePdf) {
  const [address, setAddress] = useState<string>();
  useEffect(() => {
    const made = URL.createObjectURL(new Blob([file.bytes as BlobPart], { type: file.type }));
    setAddress(made);
    return () => URL.revokeObjectURL(made);
  }, [file]);

  if (!address) return null;
  return <iframe title="Invoice PDF" src={`${address}#toolbar=0&view=FitH`} className="flex-1" />;
}

/** Many phone browsers cannot show a PDF, so they get the page that it was drawn from. */
export function PageView({ label, page }: { label: string; page: string }) {
  const [{ width, height }, setBox] = useState({ width: PREVIEW_WIDTH, height: 0 });
  const scale = width / PREVIEW_WIDTH;
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
      <iframe
        // A frame that loads another page adds a step to the browser's history.
        key={page}
        title={label}
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcDoc={page}
        className="absolute origin-top-left"
        style={{ width: PREVIEW_WIDTH, height: height / scale, transform: `scale(${scale})` }}
      />
    </View>
  );
}
