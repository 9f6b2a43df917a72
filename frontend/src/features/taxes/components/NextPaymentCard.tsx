import { Card } from '@/components/ui';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { openSection } from '@/services/navigation';
import { DISCLAIMER } from '@bookkeeping/core/tax';

import { Answer } from './Answer';
import { CardFooter } from './CardFooter';
import { UnpaidNotice } from './UnpaidNotice';
import { useNextPayments } from '../hooks/use-worksheet';

/** Home's tax card. It follows the calendar, whichever year is on view. */
export function NextPaymentCard() {
  const { next, unpaid } = useNextPayments();
  const [, setYear] = useViewedYear();

  function openTaxes(year: number) {
    setYear(year);
    openSection('/taxes');
  }

  return (
    <Card role="group" aria-label="Next tax payment">
      <Answer payment={next} />
      {unpaid && <UnpaidNotice payment={unpaid} onOpen={() => openTaxes(unpaid.year)} />}
      <CardFooter
        note={DISCLAIMER}
        label={next.amount_cents > 0 ? 'See how to pay' : 'See the estimate'}
        onPress={() => openTaxes(next.year)}
      />
    </Card>
  );
}
