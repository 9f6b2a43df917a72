import type { Control } from 'react-hook-form';

import type { InvoiceFormText, InvoiceFormValues } from '@bookkeeping/core/invoices';
import type { Invoice } from '@bookkeeping/core/model';

export type InvoiceControl = Control<InvoiceFormText, unknown, InvoiceFormValues>;

export interface EditorPartProps {
  control: InvoiceControl;
  /** The invoice as it was when the editor opened, unless it is new. */
  opened: Invoice | undefined;
}
