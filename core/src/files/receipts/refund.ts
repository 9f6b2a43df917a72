import { withRole, type Figure } from './figures';
import type { Line } from './lines';
import { squash } from './words';

/** Nearly every receipt has a return policy, so only a heading or a total's label counts. */
const HEADING =
  /^((merchandise|sales?|customer)?(return|refund)(receipt|transaction|sale|copy|invoice)?|credit(note|memo))$/;

/** Whether the receipt is for money that came back. */
export function isRefund(lines: readonly Line[], figures: readonly Figure[]): boolean {
  const total = withRole(figures, 'total')
    .filter(({ cents }) => cents > 0)
    .pop();
  if (/refund|return/.test(squash(total?.label ?? ''))) return true;

  const isHeaded = lines.some(({ text }) => HEADING.test(squash(text)));
  const hasMinus = figures.some(
    ({ role, negative }) => negative && (role === 'item' || role === 'subtotal'),
  );
  // A lone minus may be a dash. An exchange has a minus above, and still a total to pay.
  return total?.negative ? isHeaded || hasMinus : isHeaded && !hasMinus;
}
