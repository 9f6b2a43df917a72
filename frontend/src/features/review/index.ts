export { TaxPaymentRow } from './components/TaxPaymentRow';
