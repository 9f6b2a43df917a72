// Words that a bank shortens, changes or uses for something else. Invented, and model-labelled.
import {
  checking,
  creditUnion,
  headless,
  moneyCase,
  named,
  paid,
  platform,
  savings,
} from './steps';

const FEE = ['06-01', 'Monthly Fee', -5];
const TO_SAVINGS = savings(['04-14', 'Internet transfer to Savings account XXXXXX0011', -2000]);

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
  ...['LARKSPUR CREDIT UNION DES:ACCTS PAY', 'FIRST HARBOR BANK DES:PAYMENTS', 'ATLAS TRANSFER CO DES:AP ID:5 CCD'].map((text) =>
    moneyCase(`"${text}" is a client`, [2000, 0], 0, checking(['04-15', text, 2000]), TO_SAVINGS)),
  moneyCase('a platform is named behind its bank', [1000, 30], 0,
    named('Bookwell', platform(['03-02', 'Ana Ruiz', 600, 18], ['03-09', 'Bo Lee', 400, 12])), creditUnion(['03-16', 'External Deposit WEPAY BOOKWELL - PAYMENTS', 970])),
  moneyCase('an autumn payout is marked paid in January', [2400, 69.9], 1,
    paid('5', 'Ana Ruiz', 2400, '10-01', '2027-01-08'), checking(['10-19', 'STRIPE DES:TRANSFER', 2330.1])),
  moneyCase('an owner pays for her company', [1200, 0], 1,
    paid('5', 'Ruiz Ceramics', 1200, '09-01', '09-25'), checking(['09-25', 'Zelle payment from ANA RUIZ Conf# 1', 1200])),
];
