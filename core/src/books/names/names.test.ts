import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  clientFinder,
  compareNames,
  partyOf,
  privateIncomeKind,
  taxAgencyOf,
  withSpelling,
} from '.';
import { makeRow } from '../../testing';

describe('the party of a text', () => {
  test.each([
    ['CHECKCARD 0304 TST* FERN & LADLE PELLAM OR', 'Fern & Ladle'],
    ['PURCHASE AUTHORIZED ON 03/04 SHELL OIL 57444 PORTLAND OR', 'Shell'],
    ['PURCHASE AUTHORIZED ON 03/04 DIRECT ENERGY 888-555-0100 TX S3860 CARD 1234', 'Direct Energy'],
    ['Purchase authorized on 12/08 Paypal *Wrenfield Type 402-555-0133 CA', 'Wrenfield Type'],
    ['ADOBE *CREATIVE CLD 408-536-6000 CA', 'Adobe'],
    ['ADOBE GRILL SANTA FE NM', 'Adobe Grill'],
    ["SQ *JOE'S CAFÉ #12", "Joe's Café"],
    ['DEPOSIT FERN CO', 'Fern Co'],
    ['TESSALY CAMERA CO', 'Tessaly Camera Co'],
    ['KING SOOPERS FORT COLLINS CO', 'King Soopers'],
    ['NORVELL WIRELESS OR', 'Norvell Wireless'],
    ['ZOOM.US 888-799-9666 CA', 'Zoom'],
    ['Card Purchase With Pin 03/14 Marlow Goods Pellam OR Card 1234', 'Marlow Goods'],
    ['Digital Card Purchase - MARLOW GOODS MARROW BAY OR', 'Marlow Goods'],
    ['DEBIT CARD PURCHASE XXXXX1234 MARLOW GOODS SAN JOSE CA', 'Marlow Goods'],
    ['POS Debit- Debit Card 1234 03-11-26 Marlow Goods Pellam OR', 'Marlow Goods'],
    [
      "O'DUNNOCK'S BOO 03/17 #000733754 PURCHASE O'DUNNOCK'S BOOKS TARN FALLS OR",
      "O'Dunnock's Books",
    ],
    ['Online ACH Payment 5312345 To Bo Lee (_######1234)', 'Bo Lee'],
    ['PAYPAL DES:INST XFER ID:INKLOOM INDN:ORLA SAMPLETON CO ID:PAYPALSI77 WEB', 'Inkloom'],
    ['WIRE TYPE:WIRE IN DATE: 260314 TRN:2026 ORIG:FERN STUDIO ID:123', 'Fern Studio'],
    ['FEDWIRE CREDIT VIA: PELLAM BANK B/O: VERLAG OSTHEIM REF: INV 44', 'Verlag Ostheim'],
    ['QUILLMERE STUDIO PAYABLES   016KQ CCD ID: 0000000001', 'Quillmere Studio'],
    ['BLUE SHIELD CA   BLUESHIELD 710483238       WEB ID: 1940360524', 'Blue Shield'],
    [
      'ORIG CO NAME:BILL.COM   ORIG ID:338 IND NAME:ORLA SAMPLETON Juniper Foods Inc Inv 6780 TRN: 9TC',
      'Juniper Foods',
    ],
    [
      'Bill.com DES:Receivable ID:016A INDN:O Sampleton CO ID:12 CCD PMT INFO:Fern Co Bill.com 016A',
      'Fern Co',
    ],
    ['Zelle payment from QUILLMERE STUDIO LLC 44463478612', 'Quillmere Studio'],
    ['Incoming Wire FERN STUDIO LTD', 'Fern Studio'],
    ['LINKEDIN-1706734917', 'Linkedin'],
    ['MICROSOFT#G048213377', 'Microsoft'],
    ['GOOGLE *ADS4412345678', 'Google Ads'],
    ['THISTLEDOWN CERAMICSMARROW BAY          OR', 'Thistledown Ceramics'],
    ['POS PURCHASE POS001 1234567 GIANT EAGLE #0 PITTSBURGH PA', 'Giant Eagle'],
    ['Debit Card Purchase 03/04 09:12a #1234 BP#9512345 PELLAM OR', 'BP'],
    ['CREDIT KARMA', 'Credit Karma'],
    ['UBER   *EATS', 'Uber Eats'],
    ['Amazon web services aws.amazon.co WA', 'Amazon Web Services'],
    ['APPLE STORE #R050', 'Apple Store'],
    ['山田商店', '山田商店'],
  ])('"%s" is the business %s', (text, name) => {
    expect(partyOf(text)).toMatchObject({ name, kind: 'business', key: partyOf(name).key });
  });

  test.each([
    ['Zelle payment from IDA VANTERPOOL BACdxtzjabpf', 'Ida Vanterpool'],
    ['Zelle payment to Ida Vanterpool for "dinner 3/28"; Conf# b0b0', 'Ida Vanterpool'],
    ['ZELLE FROM VANTERPOOL IDA ON 12/31 REF # PP0A0A0A03 RENT', 'Vanterpool Ida'],
    ['Zelle money received from IDA VANTERPOOL', 'Ida Vanterpool'],
    ['TD ZELLE RECEIVED 612300A0BCDE Zelle IDA VANTERPOOL', 'Ida Vanterpool'],
    ['IDA VANTERPOOL PAYMENT ID BBT123456789 ZELLE PAYMENT FROM', 'Ida Vanterpool'],
    ['Zelle Credit PAY ID:JPM99abc ORG ID:JPM NAME:IDA VANTERPOOL', 'Ida Vanterpool'],
    ['CASH APP*IDA VANTERPOOL Oakland CA', 'Ida Vanterpool'],
  ])('"%s" is the person %s', (text, name) => {
    expect(partyOf(text)).toMatchObject({ name, kind: 'person' });
  });

  test.each([
    ['ORIG CO NAME:STRIPE           CO ENTRY DESCR:TRANSFER   SEC:CCD', 'Stripe'],
    ['VENMO            CASHOUT                    PPD ID: 0000000006', 'Venmo'],
    ['PAYPAL           TRANSFER                   PPD ID: 0000000003', 'PayPal'],
    ['Square Inc DES:SQ260304 ID:T3A INDN:ORLA SAMPLETON', 'Square'],
    ['BILL.COM         RECEIVABLE 016KQ CCD ID: 0000000001', 'Bill.com'],
    ['CASH APP*CASH OUT San Francisco CA', 'Cash App'],
    ['CORPORATE ACH ST-A1B2C3D4E5F6 STRIPE TRANSFER', 'Stripe'],
    ['AMZN Mktp US*GNNBYKFXX', 'Amazon'],
  ])('"%s" names only the processor %s', (text, name) => {
    expect(partyOf(text)).toMatchObject({ name, kind: 'processor', via: name });
  });

  test.each([
    ['CHECK # 1042', 'Check 1042'],
    ['DEPOSIT', 'Deposit'],
    ['REMOTE ONLINE DEPOSIT #          1', 'Remote Online Deposit'],
    ['MOBILE DEPOSIT : REF NUMBER :412345', 'Mobile Deposit'],
    ['BKOFAMERICA MOBILE 03/19 3700000012 DEPOSIT *MOBILE OR', 'Deposit'],
    ['ATM WITHDRAWAL 004321 12/14 1 EXAMPLE WAY', 'Cash withdrawal'],
    ['Payment for Invoice A0A0A0A0-0001', 'Payment'],
    ['charge', 'Payment'],
    ['REFUND FOR CHARGE', 'Refund for Charge'],
    ['', ''],
  ])('"%s" names nobody, and shows as "%s"', (text, name) => {
    expect(partyOf(text)).toMatchObject({ name, kind: 'nobody', key: '' });
  });

  test('is found in any text, and never differs from itself', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(compareNames(partyOf(text), partyOf(text))).not.toBe('different');
      }),
    );
  });
});

test.each([
  ['Brindlewick Office', 'BRINDLEWICK OFFICE #12', 'same'],
  ['Inkloom', 'INKLOOM MONTHLY PLAN', 'same'],
  ['Quillmere Studio', 'QUILLMERE STUD', 'same'],
  ['Amazon', 'AMZN Mktp US*2K4', 'same'],
  ['Home Depot', 'THE HOME DEPOT #3709', 'same'],
  ['trader joes', 'TRADER JOE S #017', 'same'],
  ['Gorsefield Market', 'GORSEFIELD MKT 118', 'same'],
  ['Ida Vanterpool Yoga', 'ZELLE FROM VANTERPOOL IDA M ON 12/31', 'same'],
  ['Pellam Print Shop', 'PELLAM PARKING', 'different'],
  ['Tarnwick Books', 'Zelle payment from IDA VANTERPOOL 2304118', 'different'],
  ['Orla Sampleton', 'Zelle payment from WREN SAMPLETON 2304118', 'different'],
  ['Tarnwick Books', 'STRIPE TRANSFER', 'unknown'],
  ['Tarnwick Books', 'MOBILE DEPOSIT', 'unknown'],
])('the names in "%s" and "%s" are %s', (typed, text, verdict) => {
  expect(compareNames(partyOf(typed), partyOf(text))).toBe(verdict);
  expect(compareNames(partyOf(text), partyOf(typed))).toBe(verdict);
});

describe('a deposit’s client', () => {
  const clients = [
    'Ida Vanterpool Yoga',
    'Echo Park Arts Council',
    'Acme East',
    'Acme West',
    'Ann Lee',
    'Fern, Inc.',
  ].map((name) => makeRow('clients', { name }));

  test.each([
    ['Zelle payment from IDA VANTERPOOL BACd7tzj89pf', 'Ida Vanterpool Yoga'],
    ['ECHO PARK ARTS C DES:PAYABLES ID:1', 'Echo Park Arts Council'],
    ['FERN INC PAYMENTS PPD ID: 0000000003', 'Fern, Inc.'],
    ['ACME PAYMENTS', undefined],
    ['Zelle payment from ANN LEEDS 123456', undefined],
    ['DEPOSIT', undefined],
  ])('in "%s" is %s', (text, name) => {
    expect(clientFinder(clients)(partyOf(text))?.name).toBe(name);
  });

  test('is found by a spelling that the user gave, which is kept once', () => {
    const client = withSpelling(clients[0], 'IVY LLC', 'Ivy', 'Deposit', 'IDA VANTERPOOL YOGA');
    expect(client.aliases).toEqual(['Ivy']);
    expect(clientFinder([client])(partyOf('IVY LLC DES:ACH PAY ID:1'))).toBe(client);
  });
});

test.each([
  ['PELLAM SCHOOLS   DIRECT DEP                 PPD ID: 9111111101', 'pay'],
  ['HALLOWMERE LIBRARY DES:PAYROLL ID:1043 INDN:ORLA SAMPLETON CO ID:9001 PPD', 'pay'],
  ['AGRI TREAS 310   FED SAL', 'pay'],
  ['STATE OF OR UNEMPLOYMENT', 'benefit'],
  ['NYS DOL UI DD', 'benefit'],
  ['OR CHILD SUPPORT PPD ID: 1', 'benefit'],
  ['SSA  TREAS 310   XXSOC SEC', 'benefit'],
  ['Monthly Interest Paid', 'interest'],
  ['IRS  TREAS 310     TAX REF', 'other'],
  ['FRANCHISE TAX BD CASTTAXRFD', 'other'],
  ['PURCHASE RETURN AUTHORIZED ON 05/02 PELLAM PRINT SHOP', 'refund'],
  ['THE GIFT HORSE LLC PAYMENTS', undefined],
  ['SPECIAL INTEREST MEDIA ACH PAY', undefined],
  ['PAYROLL PARTNERS VENDOR PAY CCD ID: 1', undefined],
  ['Zelle payment from BO LEE for "tax return"', undefined],
  ['DOORDASH, INC. DIRECT DEP', undefined],
  ['WALMART SPARK DIRECT DEP', undefined],
  ['KESTREL COMMISSION DIRECT DEP', undefined],
  ['HAPPY RETURN FILMS', undefined],
  ['FID BKG SVC LLC MONEYLINE', 'unearned'],
  ['DIRECT DEPOSIT STRIPE TRANSFER', undefined],
  ['DIRECT DEPOSIT QUILLMERE STUDIO', undefined],
  ['SSI MARKETING PAYMENTS', undefined],
  ['GSA TREAS 310 MISC PAY', undefined],
  ['SSA TREAS 310 MISC PAY', undefined],
  ['ELECTRONIC DEPOSIT SSA TREAS 310', undefined],
  ['DEBIT PURCHASE RET - VISA MARLOW GOODS', 'refund'],
  ['ATM Fee Reimbursement', 'refund'],
])('money in that says "%s" is private: %s', (text, kind) => {
  expect(privateIncomeKind(text)).toBe(kind);
});

test.each([
  ['IRS DES:USATAXPYMT ID:2256', 'federal'],
  ['US TREASURY PAYMENT', 'federal'],
  ['FRANCHISE TAX BO PAYMENTS   74232939', 'state'],
  ['NYS DTF PIT DES:Tax Paymnt', 'state'],
  ['GEORGIA ITS TAX DES:GA TX PYMT', 'state'],
  ['CO DEPT REVENUE TAXPAYMENT', 'state'],
  ['COMM OF MASS EFT MA DOR PAY', 'state'],
  ['VA DEPT TAXATION TAX PAYMEN', 'state'],
  ['WA DEPT OF REVENUE SALES TAX', undefined],
  ['PAY1040 SERVICE FEE', undefined],
  ['FIRST CHAIRS LLC', undefined],
])('"%s" pays income tax: %s', (text, level) => {
  expect(taxAgencyOf(text)?.level).toBe(level);
});
