import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button, Card, CardHead, Text, useFeedback } from '@/components/ui';
import { shareFile } from '@/services/files';
import { renderPdf } from '@/services/pdf';
import { countOf, formatMoney } from '@bookkeeping/core/model';
import { reportCsv, reportFileName, reportPage, type Report } from '@bookkeeping/core/reports';

const FORMATS = {
  pdf: { type: 'application/pdf', render: (report: Report) => renderPdf(reportPage(report)) },
  csv: {
    type: 'text/csv',
    render: async (report: Report) => new TextEncoder().encode(reportCsv(report)),
  },
};

/** The report's answer, and the buttons that hand it over. */
export function ReportSummary({ report }: { report: Report }) {
  const { toastError } = useFeedback();
  const { mutate, isPending, variables } = useMutation({
    onError: toastError,
    mutationFn: async (format: keyof typeof FORMATS) => {
      const { type, render } = FORMATS[format];
      await shareFile({
        name: `${reportFileName(report)}.${format}`,
        type,
        bytes: await render(report),
      });
    },
  });
  const [title, hint, cents] =
    'sections' in report
      ? ['Net profit', 'as in your tax estimate', report.net_cents]
      : ['Mileage deduction', countOf(report.miles, 'mile'), report.deduction_cents];

  return (
    <Card>
      <CardHead icon="document-text-outline" title={title} hint={`${report.period} · ${hint}`} />
      <Text variant="figure">{formatMoney(cents)}</Text>
      <View className="flex-row flex-wrap gap-2">
        {(['pdf', 'csv'] as const).map((format) => (
          <Button
            key={format}
            small
            label={`Export ${format.toUpperCase()}`}
            icon="share-outline"
            variant={format === 'pdf' ? 'primary' : 'secondary'}
            className="flex-auto"
            busy={isPending && variables === format}
            onPress={() => mutate(format)}
          />
        ))}
      </View>
    </Card>
  );
}
