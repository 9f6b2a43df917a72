export { NewYearStarter } from './components/NewYearStarter';
export { Questions } from './components/Questions';
export { useAnswersForm } from './hooks/use-answers-form';
