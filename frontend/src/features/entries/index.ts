// Home loads all of this, so the entry form has a door of its own: `editor.ts`.
export { TopCategoriesCard } from './components/TopCategoriesCard';
export { entryLooks, type LookOf } from './entry-look';
export { useSelection, type Selection } from './hooks/use-selection';
export { openEntry, showEntries } from './navigation';
