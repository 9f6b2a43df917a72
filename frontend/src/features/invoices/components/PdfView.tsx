import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { dataAddress } from '@/services/pdf/data-address';

import type { InvoicePdf } from '../hooks/use-invoice-pdf';

const IS_LINK = /^https?:/i;

/** Android's web view cannot show a PDF, so it shows the page that it has just printed as one. */
export function PdfView({ pdf }: { pdf: InvoicePdf }) {
  return (
    <WebView
      aria-label="Invoice PDF"
      source={Platform.OS === 'ios' ? { uri: dataAddress(pdf.file) } : { html: pdf.page }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      onShouldStartLoadWithRequest={({ url }) => {
        if (IS_LINK.test(url)) void openBrowserAsync(url);
        return !IS_LINK.test(url);
      }}
    />
  );
}
