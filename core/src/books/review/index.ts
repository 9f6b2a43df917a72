export * from './filing';
export { reviewList, type Filing, type VendorGroup } from './groups';
export * from './tax-payments';
