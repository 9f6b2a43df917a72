/** Turns a `pdfPage` into a PDF file's bytes. The PDF library loads on first use. */
export async function renderPdf(page: string): Promise<Uint8Array> {
  const { drawPage } = await import('./draw-page');
  return drawPage(page);
}
