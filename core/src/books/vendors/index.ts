export type { Vendor } from './directory';
export type { VendorKind } from './kinds';

/** Thousands of names, which are fetched only when something is to be suggested or scanned. */
export const loadVendors = () => import('./directory');

export type Vendors = Awaited<ReturnType<typeof loadVendors>>;
