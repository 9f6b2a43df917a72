export { ReviewNotice } from './components/ReviewNotice';
export { TaxPaymentRow } from './components/TaxPaymentRow';
