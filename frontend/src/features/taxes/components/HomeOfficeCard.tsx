import { Card, CardHead, FigureLine, Text } from '@/components/ui';
import { formatMoney } from '@bookkeeping/core/model';
import { homeOfficeNotes, type HomeOfficeMethod, type Worksheet } from '@bookkeeping/core/tax';

import { WayChoice } from './WayChoice';
import { useSaveSettings } from '../hooks/use-save-settings';

const WAYS: Record<HomeOfficeMethod, string> = {
  actual: 'Real costs',
  simplified: 'Simplified rate',
};

/** Sets the two ways of deducting an office side by side, once it has real costs. */
export function HomeOfficeCard({ worksheet }: { worksheet: Worksheet }) {
  const office = worksheet.to_date.home_office;
  const saveSettings = useSaveSettings(worksheet.year);
  if (office.actual_cents === 0 && office.method === 'simplified') return null;
  const notes = homeOfficeNotes(worksheet);

  return (
    <Card role="group" aria-label="Home office, two ways">
      <CardHead icon="home-outline" title="Home office, two ways" />
      {(['actual', 'simplified'] as const).map((way) => (
        <FigureLine
          key={way}
          total={way === office.method}
          label={WAYS[way]}
          hint={notes[way]}
          value={formatMoney(office[`${way}_cents`])}
        />
      ))}
      <Text variant="hint">
        {office.undecided && 'Until you choose, the larger counts. '}
        Real costs go on Form 8829 with your return, so keep the bills.
      </Text>
      <WayChoice
        label="How to deduct the home office"
        ways={WAYS}
        chosen={worksheet.settings.home_office_method}
        onChoose={(home_office_method) => saveSettings({ home_office_method })}
      />
    </Card>
  );
}
