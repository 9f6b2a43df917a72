export { ConfirmEmailNotice } from './components/ConfirmEmailNotice';
export { SignOutButton } from './components/SignOutButton';
export { useAccount } from './hooks/use-account';
