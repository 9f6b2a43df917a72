import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/ui';
import { useProfile, useRow } from '@/hooks/use-books';
import { useToday } from '@/hooks/use-today';
import { PAGE } from '@bookkeeping/core/documents';
import { invoicePage, typedInvoice, type InvoiceFormText } from '@bookkeeping/core/invoices';

import type { EditorPartProps } from './invoice-control';
import { PageView } from './PdfView';
import { useLogoReader } from '../hooks/use-invoice-pdf';

/** A page that is loaded again at every key would flicker. */
const TYPING_PAUSE_MS = 300;

export function LivePreview({ control, opened }: EditorPartProps) {
  const typed = useWatch({ control }) as InvoiceFormText;
  const [text, setText] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setText(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const profile = useProfile();
  const client = useRow('clients', text.client_id);
  const readLogo = useLogoReader();
  const { data } = useQuery({
    queryKey: ['invoice-logo', profile.logo_key],
    queryFn: async () => ({ logo: await readLogo() }),
    gcTime: 0,
  });
  const today = useToday();
  const page = useMemo(
    () => invoicePage({ invoice: typedInvoice(text, today, opened), client, profile, ...data }),
    [text, today, opened, client, profile, data],
  );

  return (
    <Card flush className="web:sticky web:top-4" style={{ aspectRatio: PAGE.width / PAGE.height }}>
      <PageView label="Invoice preview" page={page} />
    </Card>
  );
}
