export * from './changes';
export type { InvoiceMapping, InvoiceTable } from './cells';
export { INVOICE_FIELD_LABELS, missingFields, type InvoiceField } from './columns';
export * from './plan';
export * from './read';
