// Draws a `pdfPage` where no print engine is at hand. It is large, so import it lazily.
export { drawPdf } from './draw';
export { fitsPdfFont } from './font';
