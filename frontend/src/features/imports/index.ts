export { FileImport, PreviewScreen, type OpenedFile } from './components/FileImport';
export { PastImports } from './components/PastImports';
export { SkippedRows } from './components/SkippedRows';
