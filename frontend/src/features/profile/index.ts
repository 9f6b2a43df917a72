export { BusinessFields, PaymentLinkField } from './components/ProfileFields';
