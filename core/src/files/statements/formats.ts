import type { Pace } from '../../model';
import { openPdf } from '../pdf/open';
import { isPdf } from '../pdf/text';
import { isArchive, openSheets, sheetOfText, textOfFile } from '../tables';
import { openOfx } from './ofx';
import type { Calendar } from './outcome';
import { openQif } from './qif';
import type { MoneyFile } from './reading';
import { openSheetsOfMoney } from './table/sheets';

export function openText(text: string, calendar: Calendar): MoneyFile {
  const start = text.slice(0, 2000);
  if (/<OFX[\s>]/i.test(start)) return openOfx(text, calendar);
  if (/^ *!(Type ?:|Account|Option:)/im.test(start)) return openQif(text, calendar);
  return openSheetsOfMoney([sheetOfText(text)], calendar);
}

/** Tells a file's format by what it holds, since its name can say anything. */
export async function openByFormat(
  bytes: Uint8Array,
  calendar: Calendar,
  pace?: Pace,
): Promise<MoneyFile> {
  if (isArchive(bytes)) return openSheetsOfMoney(await openSheets(bytes), calendar);
  if (isPdf(bytes)) return openPdf(bytes, calendar, pace);
  return openText(textOfFile(bytes), calendar);
}
