export { FileImport, FilePreview, type OpenedFile } from './components/FileImport';
export { PastImports } from './components/PastImports';
export { SkippedRows } from './components/SkippedRows';
export { ColumnFields, DateOrderField } from './components/table-fields';
