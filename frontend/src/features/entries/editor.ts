export { EntryEditor } from './components/EntryEditor';
