export { BusinessFields, PaymentLinkField } from './components/ProfileFields';
export { profileFormSchema } from './profile-form';
