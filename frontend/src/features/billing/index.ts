export { Paywall } from './components/Paywall';
export { PlanBanner } from './components/PlanBanner';
export { useAccess, useHasPro, useInvoicesLeft } from './hooks/use-access';
export { planSummary } from './plan-summary';
