export { isPdf, readPdfText, type TextPiece } from './text';
