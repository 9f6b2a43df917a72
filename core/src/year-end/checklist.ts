// What to see to before a year goes to the accountant. The books tick each item off by themselves.
import { beforeYouPay, describeLooseEnd, type LooseEnd } from '../books';
import { vehicleName, vehiclesOf } from '../mileage';
import { countOf, formatMoney, formatMonthDay, sumOf } from '../model';
import {
  amountsOwed,
  asFiled,
  homeOfficeNotes,
  paymentDueIn,
  taxingState,
  type Worksheet,
} from '../tax';
import { formsToSend } from './contractors';
import type { YearEndInput } from './input';
import { awaitedForms, receivedForms } from './received-forms';

interface Standing {
  isDone: boolean;
  detail: string;
}

export interface ChecklistItem extends Standing {
  key: 'accounts' | 'entries' | 'received' | 'to_send' | 'vehicle' | 'home_office' | 'payments';
  title: string;
}

/** Done, unless one of the sentences about what is `open` applies. */
function standing(open: (string | false)[], whenDone: string): Standing {
  const todo = open.filter(Boolean);
  return { isDone: todo.length === 0, detail: `${todo.join('. ') || whenDone}.` };
}

function received(input: YearEndInput) {
  const forms = receivedForms(input);
  const awaited = awaitedForms(input).length;
  // Books that show more than a form are no trouble: all income counts, with or without one.
  const higher = forms.filter(({ difference_cents }) => difference_cents > 0).length;
  return standing(
    [
      awaited > 0 && `${countOf(awaited, 'form')} still expected`,
      higher > 0 && `${countOf(higher, 'form shows', 'forms show')} more than the books`,
    ],
    forms.length > 0 ? `${countOf(forms.length, 'form')} recorded` : 'None expected',
  );
}

function toSend(input: YearEndInput) {
  const { needed, due_date, unnamed } = formsToSend(input);
  const unsent = needed.filter(({ isSent }) => !isSent).length;
  return standing(
    [
      unsent > 0 && `${countOf(unsent, 'form')} to send by ${formatMonthDay(due_date)}`,
      unnamed.length > 0 && `${countOf(unnamed.length, 'payment')} for work without a name`,
    ],
    needed.length > 0 ? `${countOf(needed.length, 'form')} sent` : 'None needed',
  );
}

function vehicle({ books, year }: YearEndInput, { to_date: { car } }: Worksheet) {
  const vehicles = vehiclesOf(books, year);
  const miles = sumOf(vehicles, (each) => each.business_miles);
  return standing(
    [
      ...vehicles.map((each) => !each.complete && `${vehicleName(each)} needs its yearly answers`),
      miles === 0 && car.costs_cents > 0 && 'Your car costs need a log of business miles',
    ],
    miles > 0 ? countOf(miles, 'business mile') : 'No trips or car costs',
  );
}

function homeOffice(worksheet: Worksheet) {
  const { needs_share, deduction_cents, home_costs_cents, method } = worksheet.to_date.home_office;
  return standing(
    [needs_share && `${formatMoney(home_costs_cents)} of home costs need the size of your office`],
    deduction_cents > 0
      ? `${formatMoney(deduction_cents)}: ${homeOfficeNotes(worksheet)[method]}`
      : 'None deducted',
  );
}

function payments(worksheet: Worksheet) {
  const state = taxingState(worksheet);
  const toState = state ? ` and ${formatMoney(state.paid_cents)} to ${state.name}` : '';
  const paid = `${formatMoney(worksheet.paid_cents)} recorded to the IRS${toState}`;
  const left = sumOf(amountsOwed(paymentDueIn(worksheet)), (due) => due.amount_cents);
  return standing([left > 0 && `${paid}. About ${formatMoney(left)} is left to pay`], paid);
}

export function checklistOf(input: YearEndInput, worksheet: Worksheet): ChecklistItem[] {
  const ends = beforeYouPay(input.books.ledger, input.year, input.on);
  const open = (...kinds: LooseEnd['kind'][]) =>
    ends.filter(({ kind }) => kinds.includes(kind)).map((end) => describeLooseEnd(end).title);
  const whole =
    input.books.ledger.imports.size > 0 ? 'No month is missing' : 'No statements imported';

  return [
    {
      key: 'accounts',
      title: 'Accounts',
      ...standing(open('missing_months', 'broken_balance'), whole),
    },
    {
      key: 'entries',
      title: 'Entries',
      ...standing(open('unfiled', 'questions'), 'Nothing to review'),
    },
    { key: 'received', title: '1099s received', ...received(input) },
    { key: 'to_send', title: '1099s to send', ...toSend(input) },
    { key: 'vehicle', title: 'Vehicle', ...vehicle(asFiled(input), worksheet) },
    { key: 'home_office', title: 'Home office', ...homeOffice(worksheet) },
    { key: 'payments', title: 'Tax payments', ...payments(worksheet) },
  ];
}
