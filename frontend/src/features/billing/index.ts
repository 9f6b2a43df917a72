export { Paywall } from './components/Paywall';
export { useHasPro } from './hooks/use-access';
