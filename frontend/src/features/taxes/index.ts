export { FiledNotice } from './components/FiledNotice';
export { NewYearStarter } from './components/NewYearStarter';
export { NextPaymentCard } from './components/NextPaymentCard';
export { Questions } from './components/Questions';
export { ReminderKeeper } from './components/Reminders';
export { useAnswersForm } from './hooks/use-answers-form';
export { useSaveSettings } from './hooks/use-save-settings';
export { useEstimateInput, useWorksheet } from './hooks/use-worksheet';
