import * as field from '../fields';
import { rowSchema, type RowOf } from './row';

/** Files the entries whose vendor or payer contains some text. */
export const ruleSchema = rowSchema({
  contains: field.requiredText('line'),
  category_id: field.id,
  business_pct: field.percent().default(100),
});

export type Rule = RowOf<typeof ruleSchema>;
