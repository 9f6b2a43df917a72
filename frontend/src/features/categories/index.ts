export { categoryOptions, KIND_LABELS } from './category-options';
export { CategoryField } from './components/CategoryField';
export { CategoryPicker } from './components/CategoryPicker';
