/** Turns a `pdfPage` into a PDF file's bytes. The PDF library loads on first use. */
export async function renderPdf(page: string): Promise<Uint8Array> {
  const { drawPdf } = await import('./draw-pdf');
  return drawPdf(page);
}
