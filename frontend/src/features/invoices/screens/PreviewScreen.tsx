import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { ActivityIndicator, View } from 'react-native';

import { Button, Card, Notice, Screen, Text, useFeedback } from '@/components/ui';
import { useProfile } from '@/hooks/use-books';
import { shareFile } from '@/services/files';
import type { Invoice } from '@bookkeeping/core/model';

import { MissingInvoice } from '../components/MissingInvoice';
import { PdfView } from '../components/PdfView';
import { SendButton } from '../components/SendButton';
import { useInvoicePdf } from '../hooks/use-invoice-pdf';
import { useRoutedInvoice } from '../hooks/use-routed-invoice';

export function PreviewScreen() {
  const invoice = useRoutedInvoice();
  const { payment_link } = useProfile();
  if (!invoice) return <MissingInvoice />;

  const link = payment_link
    ? { label: 'Try payment link', onPress: () => openBrowserAsync(payment_link) }
    : { label: 'Add payment link', onPress: () => router.push('/settings/profile') };

  return (
    <Screen
      fixed
      narrow
      eyebrow={`Invoice ${invoice.number}`}
      title="Preview"
      back={`/invoices/${invoice.id}`}
      actions={<PdfFileButton invoice={invoice} />}
      footer={
        <View className="flex-row flex-wrap gap-3">
          <Button variant="secondary" className="flex-auto" {...link} />
          <SendButton invoice={invoice} className="flex-auto" />
        </View>
      }
    >
      <Preview invoice={invoice} />
    </Screen>
  );
}

/** Hands over the file without marking it sent, also where no PDF can be shown in place. */
function PdfFileButton({ invoice }: { invoice: Invoice }) {
  const makePdf = useInvoicePdf();
  const { toastError } = useFeedback();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => shareFile((await makePdf(invoice)).file),
    onError: toastError,
  });
  return (
    <Button
      small
      variant="secondary"
      icon="download-outline"
      label="Get PDF"
      busy={isPending}
      onPress={mutate}
    />
  );
}

function Preview({ invoice }: { invoice: Invoice }) {
  const makePdf = useInvoicePdf();
  const profile = useProfile();
  const { data, error, refetch } = useQuery({
    queryKey: ['invoice-pdf', invoice, profile],
    queryFn: () => makePdf(invoice),
    placeholderData: (earlier) => earlier,
    staleTime: Infinity,
    gcTime: 0,
  });

  if (error) {
    return (
      <Notice
        tone="negative"
        title="The PDF could not be made"
        message={error.message}
        action={{ label: 'Try again', onPress: () => refetch() }}
      />
    );
  }
  return (
    <>
      {data?.lacksLogo && (
        <Notice tone="caution" message="Your logo has not reached this device yet." />
      )}
      <Card flush className="mb-3 flex-1">
        {data ? (
          <PdfView pdf={data} />
        ) : (
          <View className="flex-1 items-center justify-center gap-3">
            <ActivityIndicator aria-hidden />
            <Text color="muted">Making the PDF…</Text>
          </View>
        )}
      </Card>
    </>
  );
}
