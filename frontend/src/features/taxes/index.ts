export { NewYearStarter } from './components/NewYearStarter';
export { NextPaymentCard } from './components/NextPaymentCard';
export { Questions } from './components/Questions';
export { useAnswersForm } from './hooks/use-answers-form';
export { useWorksheet } from './hooks/use-worksheet';
