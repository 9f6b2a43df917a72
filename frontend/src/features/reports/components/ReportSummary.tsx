import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button, Card, CardHead, Text, useFeedback } from '@/components/ui';
import { shareFile } from '@/services/files';
import { renderPdf } from '@/services/pdf';
import { countOf, formatMoney } from '@bookkeeping/core/model';
import { reportCsv, reportPage, type Report } from '@bookkeeping/core/reports';

const FORMATS = {
  pdf: { type: 'application/pdf', render: (report: Report) => renderPdf(reportPage(report)) },
  csv: {
    type: 'text/csv',
    render: async (report: Report) => new TextEncoder().encode(reportCsv(report)),
  },
};

function answerOf(report: Report): [title: string, figure: string, ...hints: string[]] {
  if ('sections' in report) {
    const hints = report.isYear ? ['as in your tax estimate'] : [];
    return ['Net profit', formatMoney(report.net_cents), ...hints];
  }
  const miles = countOf(report.miles, 'mile');
  return report.miles > 0 && report.deduction_cents === 0
    ? ['Business miles', miles, 'not deducted by the mile']
    : ['Mileage deduction', formatMoney(report.deduction_cents), miles];
}

/** The report's answer, and the buttons that hand it over. */
export function ReportSummary({ report }: { report: Report }) {
  const { toastError } = useFeedback();
  const { mutate, isPending, variables } = useMutation({
    onError: toastError,
    mutationFn: async (format: keyof typeof FORMATS) => {
      const { type, render } = FORMATS[format];
      await shareFile({
        name: `${report.fileName}.${format}`,
        type,
        bytes: await render(report),
      });
    },
  });
  const [title, figure, ...hints] = answerOf(report);

  return (
    <Card>
      <CardHead
        icon="document-text-outline"
        title={title}
        hint={[report.period, ...hints].join(' · ')}
      />
      <Text variant="figure">{figure}</Text>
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
