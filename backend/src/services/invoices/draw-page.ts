import type { TaskContext } from '../../task-context';

/** Gives null for a page with letters that the font lacks, since they would print as boxes. */
export async function drawPage(
  _context: TaskContext,
  _userId: string,
  title: string,
  page: string,
) {
  const [{ drawPdf, fitsPdfFont }, { DOMParser }] = await Promise.all([
    import('@bookkeeping/core/documents/pdf'),
    import('linkedom'),
  ]);
  return fitsPdfFont(page) ? drawPdf(title, page, { DOMParser }) : null;
}
