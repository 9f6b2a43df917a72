import { useMutation } from '@tanstack/react-query';
import { Linking, Platform } from 'react-native';

import { useFeedback } from '@/components/ui';
import { useBooks, useProfile } from '@/hooks/use-books';
import { useOpenSession } from '@/providers/use-session';
import { shareFile } from '@/services/files';
import { renderPdf } from '@/services/pdf';
import { dueDatesCalendar, paymentsOf, type Worksheet } from '@bookkeeping/core/tax';
import { worksheetCsv, worksheetPage } from '@bookkeeping/core/tax/page';

/** Sharing the worksheet as a PDF or a spreadsheet, and the due dates as a calendar file. */
export function useTaxFiles(worksheet: Worksheet) {
  const { year } = worksheet;
  const { business_name } = useProfile();
  const books = useBooks('tax_payments');
  const { server } = useOpenSession().saved;
  const { toastError } = useFeedback();

  const pdf = useMutation({
    onError: toastError,
    async mutationFn() {
      const bytes = await renderPdf(
        worksheetPage(worksheet, business_name, paymentsOf(books, year)),
      );
      await shareFile({ name: `estimated-tax-${year}.pdf`, type: 'application/pdf', bytes });
    },
  });
  const csv = useMutation({
    onError: toastError,
    async mutationFn() {
      const text = worksheetCsv(worksheet, business_name, paymentsOf(books, year));
      const bytes = new TextEncoder().encode(text);
      await shareFile({ name: `estimated-tax-${year}.csv`, type: 'text/csv', bytes });
    },
  });
  const calendar = useMutation({
    onError: toastError,
    async mutationFn() {
      // iOS's share sheet does not offer Calendar, but Safari adds such a file to it.
      if (Platform.OS === 'ios') {
        const query = worksheet.state ? `?state=${worksheet.state.code}` : '';
        return Linking.openURL(`${server}/tables/${year}/due-dates.ics${query}`);
      }
      const bytes = new TextEncoder().encode(dueDatesCalendar(worksheet));
      await shareFile({ name: `tax-due-dates-${year}.ics`, type: 'text/calendar', bytes });
    },
  });
  return { pdf, csv, calendar };
}
