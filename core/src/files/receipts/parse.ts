import { readAmount } from './amount';
import { readDate } from './date';
import { findFigures } from './figures';
import { readItems } from './items';
import type { KnownVendors } from './known-vendors';
import { joinLines, type TextFragment } from './lines';
import { readPaymentMethod } from './payment';
import { isRefund } from './refund';
import { withTip } from './tip';
import { readVendor } from './vendor';
import { field, type Day, type PaymentMethod } from '../../model';

/** Named as on an entry. */
export interface ReceiptFields {
  date: Day | null;
  amount_cents: number | null;
  vendor: string | null;
  items: string | null;
  payment_method: PaymentMethod;
  refund: boolean;
}

export type ReceiptField = Exclude<keyof ReceiptFields, 'refund'>;

export interface ParsedReceipt {
  text: string;
  /** Null when the receipt could not be read. */
  fields: ReceiptFields | null;
  /** From 0, for a field that was not found, to 1. */
  confidence: Record<ReceiptField, number>;
}

const TRUSTED = 0.85;

export function parseReceipt(
  fragments: readonly TextFragment[],
  today: Day,
  known: KnownVendors = {},
): ParsedReceipt {
  const lines = joinLines(fragments);
  const figures = findFigures(lines);
  const date = readDate(lines, today);
  const refund = isRefund(lines, figures);
  const total = readAmount(figures, refund);
  const amount = total && withTip(total, lines, figures);
  const vendor = readVendor(lines, known);
  const items = readItems(lines, figures);
  const method = readPaymentMethod(lines, figures);

  const fields = {
    date: date?.value ?? null,
    amount_cents: amount?.value ?? null,
    vendor: vendor?.value ?? null,
    items: items?.value ?? null,
    payment_method: method.value,
    refund,
  };
  return {
    text: lines
      .map(({ text }) => text)
      .join('\n')
      .slice(0, field.TEXT_LIMITS.page),
    // Any photo with a word in it has a top line, so a vendor alone proves nothing.
    fields: amount || date ? fields : null,
    confidence: {
      date: date?.confidence ?? 0,
      amount_cents: amount?.confidence ?? 0,
      vendor: vendor?.confidence ?? 0,
      items: items?.confidence ?? 0,
      payment_method: method.confidence,
    },
  };
}

/** The fields that the user should check against the paper. */
export const doubtfulFields = ({ confidence }: ParsedReceipt) =>
  (Object.keys(confidence) as ReceiptField[]).filter((name) => confidence[name] < TRUSTED);
