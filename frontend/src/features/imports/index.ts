export { FileImport, PreviewScreen, type OpenedFile } from './components/FileImport';
export { SkippedRows } from './components/SkippedRows';
