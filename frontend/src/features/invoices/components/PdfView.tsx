import { openBrowserAsync } from 'expo-web-browser';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';

import { placeForViewing } from '@/services/files/disk';

import type { InvoicePdf } from '../hooks/use-invoice-pdf';

const IS_LINK = /^https?:/i;

/** Android's web view cannot show a PDF, so it shows the page that it has just printed as one. */
export function PdfView({ pdf }: { pdf: InvoicePdf }) {
  return Platform.OS === 'ios' ? <FileView {...pdf} /> : <Viewer source={{ html: pdf.page }} />;
}

export function PageView({ label, page }: { label: string; page: string }) {
  return <Viewer aria-label={label} source={{ html: page }} />;
}

/** iOS takes every address without a host for a file's, and crashes on a `data:` one. */
function FileView({ file }: InvoicePdf) {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const placed = placeForViewing(file);
    setUri(placed.uri);
    return placed.remove;
  }, [file]);

  return uri ? <Viewer source={{ uri }} /> : null;
}

function Viewer(props: Pick<WebViewProps, 'source' | 'aria-label'>) {
  return (
    <WebView
      aria-label="Invoice PDF"
      {...props}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      onShouldStartLoadWithRequest={({ url }) => {
        if (IS_LINK.test(url)) void openBrowserAsync(url);
        return !IS_LINK.test(url);
      }}
    />
  );
}
