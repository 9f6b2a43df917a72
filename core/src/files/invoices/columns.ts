import {
  findDecimalMark,
  isDate,
  isWrittenDate,
  matchColumns,
  readAmount,
  valuesOf,
  type ColumnNames,
  type Columns,
  type TableRow,
} from '../tables';

export const INVOICE_FIELD_LABELS = {
  client: 'Client',
  number: 'Invoice number',
  issue_date: 'Issue date',
  total: 'Total',
  due_date: 'Due date',
  terms: 'Terms',
  status: 'Status',
  paid: 'Amount paid',
  balance: 'Balance still owed',
  paid_date: 'Date paid',
  email: 'Client’s email',
  item: 'Item',
  description: 'Description',
  quantity: 'Quantity',
  unit_price: 'Unit price',
  line_amount: 'Line amount',
  tax: 'Sales tax',
  second_tax: 'Second sales tax',
  currency: 'Currency',
  type: 'Document type',
};

export type InvoiceField = keyof typeof INVOICE_FIELD_LABELS;
export type InvoiceColumns = Columns<InvoiceField>;

/** A whole column name, with or without its spaces. A unit may follow, as in "Date (UTC)". */
const named = (...names: string[]) =>
  names.map(
    (name) => new RegExp(`^(?:${name.replace(/ \??/g, ' ?')})(?: (?:utc|gmt|usd|us|in usd))?$`),
  );

const PAYER = '(?:client|customer|contact|recipient|payer|buyer|bill(?:ed)? to|billing)';

// Fields take their columns in this order, so "Date paid" is gone before "Date" is looked for.
export const COLUMN_NAMES: ColumnNames<InvoiceField> = {
  number: named(
    '(?:invoice|inv|document|doc) ?(?:number|num|no|nr|nbr|#)',
    'number|num|no',
    'invoice|inv|invoice (?:id|ref|reference)',
    '#|id|ref|ref no|reference|reference number',
  ),
  email: named(`(?:${PAYER} )?e ?mail(?: address)?`, `${PAYER}|to`),
  client: named(
    `${PAYER} (?:full |display )?name`,
    `${PAYER}|invoiced to|sold to`,
    `(?:${PAYER} )?(?:company|organi[sz]ation|business)(?: name)?`,
    'name|full name|who|to|for',
    '(?:client|customer) .*',
  ),
  due_date: named(
    '(?:invoice |payment )?due (?:date|on|at|by)|date due',
    'due|payment due|pay by|deadline',
  ),
  terms: named('(?:payment )?terms?', 'due|payment due'),
  paid_date: named(
    '(?:date|when) (?:paid|received|of payment)|(?:fully )?paid (?:date|on|at)(?: date)?',
    '(?:last )?payment (?:received )?date|received (?:date|on)|closed date',
    'paid|received|payment received',
  ),
  issue_date: named(
    '(?:invoice|issue|issued|document) date|date (?:issued|invoiced|of issue|of invoice)',
    'issued(?: on| at)?|date',
    '(?:sent|billed|invoiced)(?: on| date| at)?|date (?:sent|billed)|(?:bill|billing|transaction) date',
    'created(?: on| at| date)?|(?:date created|creation date)',
  ),
  paid: named(
    '(?:invoice |total )?(?:amount (?:paid|received)|(?:paid|received) amount)|paid to date',
    '(?:total )?(?:paid|received|payments?)',
  ),
  status: named(
    '(?:invoice |payment |paid )?status',
    '(?:is )?paid(?: y n| yes no)?|received|state',
  ),
  balance: named(
    '(?:open |invoice |remaining |outstanding )?balance(?: due)?|amount (?:remaining|outstanding)',
    '(?:invoice |total )?(?:amount (?:due|owed|owing)|due amount)',
    '(?:total )?(?:due|outstanding|owed|owing|unpaid|remaining)',
  ),
  total: named(
    '(?:invoice|grand) total|total (?:invoice|invoiced|billed|amount|value)|invoice (?:amount|value)',
    'total|total (?:incl|including|with) tax|gross(?: amount)?|requested amount',
    'amount|amt|amount (?:billed|invoiced)|billed(?: amount)?|invoiced|fee|sum|value',
    'line total',
  ),
  line_amount: named(
    '(?:line|item) (?:sub ?total|amount|total)',
    'amount|amount before (?:sales )?tax|sub ?total|net(?: amount)?',
  ),
  unit_price: named(
    '(?:unit|item) (?:price|cost|amount|rate)|hourly rate|(?:rate|price|cost)(?: .*)?',
  ),
  quantity: named('(?:item |line )?(?:quantity|qty)', 'hours|hrs|units'),
  tax: named(
    '(?:sales )?tax total|total (?:sales )?tax(?: amount)?',
    '(?:sales |item |line |calculated )?tax(?:es| ?1)?(?: amount)?',
  ),
  second_tax: named('(?:item )?tax ?2(?: amount)?'),
  item: named('item(?: name| product| product service)?|product(?: name| service)?|service'),
  description: named(
    '(?:item|line|line item) (?:description|desc|notes)',
    'description|desc|memo description|details|work',
    '(?:invoice )?(?:subject|title)|project(?: name)?|job|memo|notes?',
  ),
  currency: named('(?:invoice )?currency(?: code)?'),
  type: named('(?:document |transaction |invoice )?type'),
};

const DATE_FIELDS = ['issue_date', 'due_date', 'paid_date'] as const;
const MONEY_FIELDS = [
  'total',
  'paid',
  'balance',
  'line_amount',
  'unit_price',
  'tax',
  'second_tax',
] as const;

export const datesIn = (rows: readonly TableRow[], columns: InvoiceColumns) =>
  valuesOf(rows, ...DATE_FIELDS.map((field) => columns[field]));

export const amountsIn = (rows: readonly TableRow[], columns: InvoiceColumns) =>
  valuesOf(rows, ...MONEY_FIELDS.map((field) => columns[field]));

const SAMPLE_ROWS = 200;
const FLAG = /^[01]$/;

/** Whether a column's cells suit a field, since "Paid" may hold amounts, dates or yes and no. */
function suits(field: InvoiceField, name: string, values: readonly string[]): boolean {
  const some = (test: (value: string) => unknown) => values.length === 0 || values.some(test);
  const mark = findDecimalMark(values);
  const isAmount = (value: string) => readAmount(value, mark) !== null;

  switch (field) {
    case 'email':
      return (
        /mail/i.test(name) || (values.length > 0 && values.every((cell) => /^\S+@\S+$/.test(cell)))
      );
    case 'due_date':
    case 'paid_date':
    case 'issue_date':
      return /date/i.test(name) || values.some(field === 'issue_date' ? isDate : isWrittenDate);
    case 'paid':
      return some(isAmount) && !(values.includes('1') && values.every((cell) => FLAG.test(cell)));
    case 'status':
      return !/state/i.test(name) || some((value) => /paid|open|draft/i.test(value));
    case 'tax':
    case 'second_tax':
      return !name.includes('%') && some(isAmount);
    default:
      return true;
  }
}

export function guessColumns(header: readonly string[], rows: readonly TableRow[]): InvoiceColumns {
  const sample = rows.slice(0, SAMPLE_ROWS);
  const columns = matchColumns(header, COLUMN_NAMES, (field, at) =>
    suits(field, header[at] ?? '', valuesOf(sample, at)),
  );
  const { total, balance, quantity, unit_price, line_amount, ...rest } = columns;

  // "Amount, Quantity" in this order, as Wave writes it, is a price and how many.
  const isPrice = /^amount$/i.test(header[total ?? -1] ?? '') && quantity === (total ?? NaN) + 1;
  if (isPrice && unit_price === undefined) {
    return { ...rest, balance, quantity, line_amount, unit_price: total };
  }
  // A sheet whose only figure is "Amount due" means what was billed.
  if (!hasAmounts(columns)) return { ...rest, quantity, total: balance };
  return columns;
}

const hasAmounts = ({ total, line_amount, unit_price }: InvoiceColumns) =>
  (total ?? line_amount ?? unit_price) !== undefined;

/** The fields that need a column before anything can be read. An email can name a client. */
export function missingFields(columns: InvoiceColumns): InvoiceField[] {
  const missing: InvoiceField[] = [];
  if ((columns.client ?? columns.email) === undefined) missing.push('client');
  if (columns.issue_date === undefined) missing.push('issue_date');
  if (!hasAmounts(columns)) missing.push('total');
  return missing;
}
