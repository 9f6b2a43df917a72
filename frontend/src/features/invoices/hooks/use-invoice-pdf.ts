import { useBooksStore, useProfile } from '@/hooks/use-books';
import { useMedia } from '@/providers/use-media';
import type { FileContent } from '@/services/files';
import { renderPdf } from '@/services/pdf';
import { dataAddress } from '@/services/pdf/data-address';
import { invoiceFileName, invoicePage, LOGO_TYPES } from '@bookkeeping/core/invoices';
import type { Invoice } from '@bookkeeping/core/model';

export interface InvoicePdf {
  file: FileContent;
  /** The page that the file was printed from. */
  page: string;
  /** The business has a logo, but this device could not get it. */
  lacksLogo: boolean;
}

/** Gives a function that reads the business's logo as a data address, if this device can get it. */
export function useLogoReader() {
  const { logo_key } = useProfile();
  const media = useMedia();
  return async () => {
    const file = logo_key ? await media.read(logo_key).catch(() => undefined) : undefined;
    return file && LOGO_TYPES.includes(file.type) ? dataAddress(file) : undefined;
  };
}

export function useInvoicePdf(): (invoice: Invoice) => Promise<InvoicePdf> {
  const store = useBooksStore();
  const profile = useProfile();
  const readLogo = useLogoReader();

  return async (invoice) => {
    const logo = await readLogo();
    const client = store.find('clients', invoice.client_id);
    const page = invoicePage({ invoice, client, profile, logo });
    const bytes = await renderPdf(page);
    return {
      file: { name: invoiceFileName(invoice), type: 'application/pdf', bytes },
      page,
      lacksLogo: !!profile.logo_key && !logo,
    };
  };
}
