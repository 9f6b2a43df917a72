// A year for the accountant, in one ZIP.
import { equipmentTable, ledgerTable } from './ledger-tables';
import { payerTables } from './payer-tables';
import { scheduleCTable } from './schedule-c';
import { summaryPage } from './summary';
import { healthTable, homeOfficeTable, paymentsTable, vehiclesTable } from './tax-tables';
import { openZip } from './zip';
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

  const pages = {
    summary: summaryPage(given, worksheet, tables),
    'tax-worksheet': worksheetPage(worksheet, profit.business, payments),
  };
  const rows = parts.map(({ row }) => row);
  const documentsFor = async (paths: FilePaths) => [
    ...(await drawAll(Object.entries(pages), ports)),
    ...sheetsFor(paths),
  ];
  return writeArchive(distinctFiles(receiptsOf(books, rows)), documentsFor, openZip, ports);
}

async function drawAll(pages: [string, string][], { renderPdf, onProgress }: PackagePorts) {
  const pdfs: ZipEntry[] = [];
  for (const [name, page] of pages) {
    pdfs.push({ path: `${name}.pdf`, content: await renderPdf(page) });
    await onProgress?.({ stage: 'writing', share: pdfs.length / pages.length });
  }
  return pdfs;
}
