export { Paywall } from './components/Paywall';
export { useHasPro, useInvoicesLeft } from './hooks/use-access';
