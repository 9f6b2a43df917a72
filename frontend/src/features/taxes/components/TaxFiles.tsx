import { ActivityIndicator } from 'react-native';

import { ListRow, RowGroup } from '@/components/ui';
import type { Worksheet } from '@bookkeeping/core/tax';

import { useTaxFiles } from '../hooks/use-tax-files';

export function TaxFiles({ worksheet }: { worksheet: Worksheet }) {
  const { pdf, csv, calendar } = useTaxFiles(worksheet);
  return (
    <RowGroup label="Take it with you">
      <ListRow
        icon="document-text-outline"
        title="Worksheet as a PDF"
        subtitle="Every line, for your accountant"
        disabled={pdf.isPending}
        trailing={pdf.isPending ? <ActivityIndicator aria-label="Making the PDF" /> : undefined}
        onPress={() => pdf.mutate()}
      />
      <ListRow
        icon="grid-outline"
        title="Worksheet as a CSV"
        subtitle="The same lines, for a spreadsheet"
        onPress={() => csv.mutate()}
      />
      <ListRow
        icon="calendar-outline"
        title="Add due dates to my calendar"
        subtitle="With reminders a week and a day before"
        onPress={() => calendar.mutate()}
      />
    </RowGroup>
  );
}
