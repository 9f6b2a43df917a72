import { Card } from '@/components/ui';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { openSection } from '@/services/navigation';
import { amountsOwed, DISCLAIMER, stateCaveats } from '@bookkeeping/core/tax';

import { Answer } from './Answer';
import { CardFooter } from './CardFooter';
import { EstimateNotices } from './EstimateNotices';
import { FiledNotice } from './FiledNotice';
import { UnpaidNotice } from './UnpaidNotice';
import { useNextPayments } from '../hooks/use-worksheet';

/** Home's tax card. It follows the calendar, whichever year is on view. */
export function NextPaymentCard({ hasEntries }: { hasEntries: boolean }) {
  const { next, unpaid, worksheet } = useNextPayments();
  const [viewed, setYear] = useViewedYear();

  function openTaxes(year: number) {
    setYear(year);
    openSection('/taxes');
  }

  if (!hasEntries && !worksheet.in_use && !unpaid) return null;
  return (
    <>
      <Card role="group" aria-label="Next tax payment">
        <Answer worksheet={worksheet} />
        {unpaid && <UnpaidNotice payment={unpaid} onOpen={() => openTaxes(unpaid.year)} />}
        <CardFooter
          note={[...stateCaveats(worksheet), DISCLAIMER].join(' ')}
          label={amountsOwed(next).length > 0 ? 'See how to pay' : 'See the estimate'}
          onPress={() => openTaxes(next.year)}
        />
      </Card>
      <FiledNotice year={viewed} />
      <EstimateNotices worksheet={worksheet} />
    </>
  );
}
