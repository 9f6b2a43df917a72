export { OpenQuestions } from './components/OpenQuestions';
export { QuestionCard } from './components/QuestionCard';
export { SideBySide } from './components/SideBySide';
export { useSaveNewEntry } from './hooks/use-save-new-entry';
