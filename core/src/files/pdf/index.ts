export { isPdf, loadPdfLibrary, readPdfText, type TextPiece } from './text';
