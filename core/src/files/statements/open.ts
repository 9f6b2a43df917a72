import type { MoneyFile } from './reading';
import { addMonths, type Day, type Pace } from '../../model';
import { checkFileSize } from '../tables/file';

export const loadFormats = () => import('./formats');

/** Opens a file of statements, in any format. Throws a `FileError`. */
export async function openMoneyFile(
  bytes: Uint8Array,
  timeZone: string,
  today: Day,
  pace?: Pace,
): Promise<MoneyFile> {
  checkFileSize(bytes.length);
  const { openByFormat } = await loadFormats();
  return openByFormat(bytes, { timeZone, lastDay: addMonths(today, 12) }, pace);
}
