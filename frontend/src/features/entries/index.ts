export { TopCategoriesCard } from './components/TopCategoriesCard';
export { entryLooks } from './entry-look';
export { useDeleteEntries } from './hooks/use-delete-entries';
export { useSelection } from './hooks/use-selection';
export { openEntry, showEntries } from './navigation';
