// A year for the accountant, in one ZIP.
import { equipmentTable, ledgerTable } from './ledger-tables';
import { payerTables } from './payer-tables';
import { scheduleCTable } from './schedule-c';
import { summaryPage } from './summary';
import { healthTable, homeOfficeTable, paymentsTable, vehiclesTable } from './tax-tables';
import { writeZipQuickly } from './zip';
import { yearToDate } from '../../model';
import { asFiled, paymentsOf, STATE_PENDING, worksheetOf } from '../../tax';
import { worksheetCsv, worksheetPage } from '../../tax/page';
import { businessParts, type YearEndInput } from '../../year-end';
import {
  distinctFiles,
  receiptsOf,
  writeArchive,
  type ArchivePorts,
  type FilePaths,
  type ZipEntry,
} from '../archive';
import { reportCsv } from '../files';
import { mileageReport, mileageTable } from '../mileage';
import { profitAndLoss } from '../profit-and-loss';
import { isEmpty, tableCsv } from '../table';

export interface PackagePorts extends ArchivePorts {
  renderPdf: (page: string) => Promise<Uint8Array>;
}

export async function writeYearPackage(given: YearEndInput, ports: PackagePorts) {
  const input = asFiled(given);
  const { books, year, on } = input;
  const worksheet = worksheetOf(input);
  if (worksheet.state_pending) throw new Error(STATE_PENDING);

  const parts = businessParts(books, yearToDate(year, on));
  const payments = paymentsOf(books, year);
  const profit = profitAndLoss(input);
  const tables = Object.entries({
    'schedule-c': scheduleCTable(given),
    ...payerTables(given),
    equipment: equipmentTable(input, parts),
    'home-office': homeOfficeTable(input, worksheet),
    'health-insurance': healthTable(input, worksheet),
    'tax-payments': paymentsTable(payments),
    vehicles: vehiclesTable(input, worksheet),
    'mileage-log': mileageTable(mileageReport(input)),
  });
  const filled = tables.filter(([, table]) => !isEmpty(table));

  const sheetsFor = (paths: FilePaths) =>
    Object.entries({
      ...Object.fromEntries(filled.map(([name, table]) => [name, tableCsv(table, profit)])),
      ledger: tableCsv(ledgerTable(input, worksheet, parts, paths), profit),
      'profit-and-loss': reportCsv(profit),
      'tax-worksheet': worksheetCsv(worksheet, profit.business, payments),
    }).map(([name, content]) => ({ path: `${name}.csv`, content }));

  // These name no receipt, so they are drawn while the receipts are read.
  const pdfs = drawAll(ports, {
    summary: summaryPage(given, worksheet, tables),
    'tax-worksheet': worksheetPage(worksheet, profit.business, payments),
  });
  const rows = parts.map(({ row }) => row);
  const documentsFor = async (paths: FilePaths) => [...(await pdfs), ...sheetsFor(paths)];
  const [contents] = await Promise.all([
    writeArchive(distinctFiles(receiptsOf(books, rows)), documentsFor, writeZipQuickly, ports),
    pdfs,
  ]);
  return contents;
}

async function drawAll({ renderPdf }: PackagePorts, pages: Record<string, string>) {
  const pdfs: ZipEntry[] = [];
  for (const [name, page] of Object.entries(pages)) {
    const bytes = await renderPdf(page);
    pdfs.push({ path: `${name}.pdf`, content: async () => bytes });
  }
  return pdfs;
}
