export { OpenQuestions } from './components/OpenQuestions';
export { QuestionCard } from './components/QuestionCard';
export { useSaveNewEntry } from './hooks/use-save-new-entry';
