export { OpenQuestions } from './components/OpenQuestions';
