import { expect, test } from 'vitest';

import { fragmentsOfPdf, parseReceipt } from '.';
import { pagesOf } from '../pdf/testing/pages';
import { drawn, packed, pdfOfStreams } from '../pdf/testing/pdf-file';

const INVOICE = `
Receipt
Invoice number   A1B2-0004
Date paid        March 3, 2026

Inkloom, Inc.                  Bill to
548 Market St                  Sampleton Design LLC

Pro plan                                $20.00
---- page
Subtotal                                $20.00
Tax                                      $1.60
Amount paid                             $21.60
Visa - 4242`;

test('a PDF receipt is read across its pages', async () => {
  const file = pdfOfStreams(pagesOf(INVOICE).map((page) => packed(drawn(page))));
  expect(parseReceipt(await fragmentsOfPdf(file), '2026-03-20').fields).toEqual({
    date: '2026-03-03',
    amount_cents: 2160,
    vendor: 'Inkloom, Inc.',
    items: 'Pro plan',
    payment_method: 'card',
    refund: false,
  });
});
