export { FinishLink } from './components/FinishLink';
