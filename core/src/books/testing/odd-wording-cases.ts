// Words that a bank shortens, changes or uses for something else. Invented, and model-labelled.
import {
  card,
  checking,
  creditUnion,
  file,
  headless,
  moneyCase,
  named,
  paid,
  payPal,
  platform,
  savings,
  stripe,
  typed,
} from './steps';

const FEE = ['06-01', 'Monthly Fee', -5];
const TO_SAVINGS = savings(['04-14', 'Internet transfer to Savings account XXXXXX0011', -2000]);
const asking = (one) => ({ ...one, questions_at_least: 1 });

// prettier-ignore
export const ODD_WORDING_CASES = [
  moneyCase('a pending charge posts that day under another name', [0, 47], 0,
    creditUnion(FEE, ['06-12', 'SQ *BG LLC', -42, 'Pending']), creditUnion(FEE, ['06-12', 'SQ *BRAMBLE GRILL', -42])),
  moneyCase('a payment from abroad arrives a little short', [2982, 0], 1,
    paid('44', 'Verlag Ostheim', 3000, '09-20', '10-28'), creditUnion(['10-20', 'IAT CREDIT VERLAG OSTHEIM', 2982])),
  ...['DEPOSITED ITEM RETN UNPAID - PAPER 260324', 'RET DEP ITEM NSF 0000123', 'ACH DES:REVERSAL ID:1 CCD'].map((text) =>
    moneyCase(`"${text}" takes a deposit back`, [0, 0], 0, checking(['03-19', 'MOBILE DEPOSIT 0712', 1500], ['03-24', text, -1500]))),
  moneyCase('a shop’s credit is called a deposit', [0, 200], 0,
    creditUnion(['03-10', 'Point Of Sale Withdrawal QUARRY HARDWARE', -240], ['03-16', 'Point Of Sale Deposit QUARRY HARDWARE', 40])),
  moneyCase('a driver takes a ride, and is paid onto the same card', [45, 60], 0,
    headless(['03-10', 'PURCHASE AUTHORIZED ON 03/09 LYFT *RIDE CA CARD 0004', -60], ['03-16', 'MONEY TRANSFER AUTHORIZED ON 03/16 FROM Lyft CA CARD 0004', 45])),
  moneyCase('a move arrives as a counter credit', [0, 0], 1,
    checking(['03-10', 'Online Banking transfer to CHK 9001 Confirmation# 123', -750]), savings(['03-10', 'Counter Credit', 750])),
  ...['ACH Transfer from FERN CREATIVE', 'Online Banking Transfer Conf# a1b2; RUIZ, ANA', 'MERCURY PRESS', 'COASTAL CREDIT UNION CONSULTING',
    'LARKSPUR CREDIT UNION DES:ACCTS PAY', 'FIRST HARBOR BANK DES:PAYMENTS', 'ATLAS TRANSFER CO DES:AP ID:5 CCD'].map((text) =>
    moneyCase(`"${text}" is a client`, [2000, 0], 0, checking(['04-15', text, 2000]), TO_SAVINGS)),
  moneyCase('a platform is named behind its bank', [1000, 30], 0,
    named('Bookwell', platform(['03-02', 'Ana Ruiz', 600, 18], ['03-09', 'Bo Lee', 400, 12])), creditUnion(['03-16', 'External Deposit WEPAY BOOKWELL - PAYMENTS', 970])),
  moneyCase('an autumn payout is marked paid in January', [2400, 69.9], 1,
    paid('5', 'Ana Ruiz', 2400, '10-01', '2027-01-08'), checking(['10-19', 'STRIPE DES:TRANSFER', 2330.1])),
  moneyCase('an owner pays for her company', [1200, 0], 1,
    paid('5', 'Ruiz Ceramics', 1200, '09-01', '09-25'), checking(['09-25', 'Zelle payment from ANA RUIZ Conf# 1', 1200])),
  ...[['Transfer to Wells Fargo 4411', 'NOVO FUNDING 260402 ORLA SAMPLETON'], ['Orla Sampleton', 'Deposit from SAMPLETON DESIGN LLC'],
    ['Chase - Checking 4411', 'SAMPLETON DESIGN DES:ACH ID:1 INDN:Orla Sampleton CO ID:2 PPD']].map(([out, into]) =>
    moneyCase(`"${into}" is the owner’s own money`, [0, 0], 1, checking(['11-25', out, -900]), savings(['12-01', into, 900]))),
  ...[['Brandt Keller Lowe', 'BKL LLP DES:PAYMENTS', 900], ['Acme', 'REAL TIME PAYMENT CREDIT From ACME INC', 900],
    ['Summit Design', 'ELECTRONIC DEPOSIT SUMMIT ROOFING', 1800]].map(([client, text, total]) =>
    moneyCase(`${client} and "${text}" come to $${total}`, [total, 0], 0, paid('5', client, 900, '02-01', '03-02'), checking(['03-03', text, 900]))),
  moneyCase('one card pays off another', [0, 60], 0,
    card(['03-03', 'BALANCE TRANSFER 1234', -2000], ['03-03', 'BALANCE TRANSFER FEE', -60]), named('Old card', card(['03-05', 'PAYMENT - THANK YOU', 2000]))),
  moneyCase('a fuel pump’s hold posts in the next file', [0, 48.1], 1,
    creditUnion(['08-03', 'Pre-auth SHELL OIL 5744', -100, 'Pending']), creditUnion(['08-05', 'Point of Sale Withdrawal SHELL OIL 57442', -48.1])),
  moneyCase('a typed meal is pending, and then posts with its tip', [0, 72], 1,
    typed('08-03', 'Bramble Grill', -60), card(['08-03', 'BRAMBLE GRILL', -60, 'Pending']), card(['08-03', 'BRAMBLE GRILL PELLAM OR', -72])),
  moneyCase('a client adds a tip to an invoice', [220, 6], 1,
    paid('5', 'Ana Ruiz', 200, '06-01', '06-05'), platform(['06-05', 'Ana Ruiz', 220, 6])),
  moneyCase('a payout bears the name of the owner’s business', [1000, 29.3], 1,
    stripe(['07-01', 'Cover art', 1000, 29.3], ['07-03', 'PAYOUT', -970.7, 0, 'payout']), checking(['07-06', 'WREN STUDIO DES:TRANSFER ID:ST-A1B2 CCD', 970.7])),
  ...['Zelle payment from ANA RUIZ for stripe was down; Conf# a1', 'RED STRIPE MEDIA DES:PAYABLES', 'FERN CO DES:PAYMENTS'].map((text) =>
    moneyCase(`"${text}" is no payout`, [1970, 30], 0, stripe(['07-01', 'Cover art', 1000, 30]), checking(['07-03', text, 970]))),
  moneyCase('a withdrawal of another client’s money equals typed income', [800, 0], 0,
    typed('03-01', 'Fern Co', 400, 'other'), payPal(['03-01', 'Ana Ruiz', 400], ['03-02', '', -400, 0, 'General Withdrawal']), savings(['03-03', 'PAYPAL TRANSFER', 400])),
  moneyCase('a withdrawal is listed as a payment to the owner', [2000, 1.13], 0,
    file('Wise', 'processor', 'TransferWise ID,Date,Amount,Currency,Description,Payer Name,Payee Name,Total fees',
      'TRANSFER-1,14-07-2026,2000.00,USD,Received money,Verlag Ostheim,,0.00', 'TRANSFER-2,16-07-2026,-2000.00,USD,Sent money,,Orla Sampleton,1.13'),
    checking(['07-17', 'WISE US INC DES:WISE', 1998.87])),
  moneyCase('a seller wins a dispute', [1000, 45], 0,
    stripe(['07-01', 'Cover art', 1000, 30], ['07-20', 'Chargeback withdrawal', -1000, 15, 'adjustment'], ['08-22', 'Chargeback reversal', 1000, 0, 'adjustment'])),
  moneyCase('a check’s number stands where its type would', [0, 325], 0,
    typed('03-01', 'Ana Ruiz', -325, 'check', 'Ck 5012'), file('Checking', 'bank', 'Date,Transaction,Name,Amount', '2026-03-12,5012,CHECK,-325.00')),
  ...[['Bob Tiller', 'ROBERT J TILLER', 400, 0], ['Mrs. Tiller', 'MIA TILLER', 400, 0], ['M. Tiller', 'MIA TILLER', 400, 1], ['Kasia Nowak', 'KATARZYNA NOWAK', 400, 1],
    ['Dan Lee', 'DANA LEEDS', 800, 0], ['Bob Tiller', 'MIA TILLER', 800, 0]].flatMap(([client, payer, total, questions]) =>
    [checking(['03-03', `Zelle payment from ${payer} Conf# a1`, 400]), payPal(['03-03', payer, 400])].map((statement) =>
      moneyCase(`${client} and ${payer} come to $${total} in ${statement.import.account}`, [total, 0], questions, paid('5', client, 400, '02-01', '03-02'), statement))),
  ...[['Post office', 'USPS PO 4067 PELLAM OR', 0], ['Lunch with Ana', 'TST* FERN AND LADLE', 0], ['Gas', 'CHEVRON 0091 PELLAM OR', 0], ['Airport parking', 'PDX GARAGE 2', 0],
    ['Parking', 'CITY OF PELLAM', 1], ['Office Supplies', 'BRINDLEWICK #12', 1], ['Tripod plate', 'TESSALY CAMERA CO', 1]].map(([name, text, questions]) =>
    moneyCase(`"${name}" describes "${text}"`, [0, 24], questions, typed('03-02', name, -24), card(['03-03', text, -24]))),
  ...[['Photoshop', 'ADOBE INC.', 24, 24], ['Brindelwick', 'BRINDLEWICK OFFICE', 24, 24], ['Fern & Ladle', 'SQ *HARROWGALE LLC', 24.17, 48.34]].map(([name, text, dollars, total]) =>
    asking(moneyCase(`${name} may be "${text}"`, [0, total], 1, typed('03-02', name, -dollars), card(['03-03', text, -dollars])))),
  moneyCase('a wallet pays out under its owner’s name', [500, 8.75], 1,
    paid('5', 'Ana Ruiz', 500, '06-01', '06-09'), checking(['06-09', 'VENMO*Sampleton Orla 06/09 PMNT RCVD Visa Direct NY', 491.25])),
  moneyCase('income is typed by what it was for', [1500, 0], 1, typed('05-02', 'Wedding deposit', 1500, 'bank'), checking(['05-02', 'Zelle payment from ANA RUIZ Conf# 1', 1500])),
  moneyCase('a description finds its own line among equal ones', [0, 80], 0,
    typed('03-02', 'Gas', -40), card(['03-02', 'INKLOOM.COM', -40], ['03-04', 'SHELL OIL 5744', -40])),
  moneyCase('a lunch posts with its tip', [0, 60], 1, typed('03-02', 'Client lunch', -50), card(['03-03', 'BRAMBLE GRILL', -60])),
  asking(moneyCase('a card payment equals a check', [0, 600], 1, typed('03-01', 'Tessaly Camera', -300), checking(['03-03', 'CHECK 2210', -300]))),
  moneyCase('a check for odd cents was left as a card payment', [0, 312.47], 1, typed('03-01', 'Pellam Print Shop', -312.47), checking(['03-09', 'CHECK 2210', -312.47])),
  moneyCase('a driver’s pay equals an invoice', [300, 0], 0, paid('5', 'Fern Co', 150, '02-01', '03-01'), checking(['03-02', 'ELECTRONIC DEPOSIT DoorDash, Inc.', 150])),
  ...[['of all that was held', 953.02, 46.98], ['of a round sum', 492.5, 37.5], ['that was free', 970, 30],
    ['that is listed without its fee', 950, 50, ['07-01', '', -970, 0, 'payout']],
    ['whose fee has its own row', 955.45, 44.55, ['07-01', '', -970, 0, 'payout'], ['07-01', 'Instant payout fee', -14.55, 0, 'stripe_fee']]].map(([how, dollars, fees, ...listed]) =>
    moneyCase(`an instant payout ${how}`, [1000, fees], 0, stripe(['07-01', 'Cover art', 1000, 30], ...listed), checking(['07-01', 'REAL TIME PAYMENT CREDIT From STRIPE', dollars]))),
];
