export { ArchiveButton } from './components/ArchiveButton';
export { ArchiveOutcome } from './components/ArchiveOutcome';
export { useArchive } from './hooks/use-archive';
