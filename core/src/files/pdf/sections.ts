// Walks down a statement, and gathers its rows by section, its balances and its other lines.
import { balancesAt, withCarriedOver, type Balance } from './balances';
import { headerAt, withoutPanel, type Header } from './header';
import { rowsAt, type Money, type PrintedRow } from './rows';
import { cellsOf, distance, type Line } from './tokens';
import { CONTINUED, DAILY_BALANCES, headingOf, isTotal } from './wording';
import { extraWords, isNote, isUndatedRow, leadsRow } from './wrapping';

export type Row = PrintedRow & { money: Money };

export interface Section<Rows = Row> {
  heading: string;
  rows: Rows[];
}

export interface Contents {
  /** None is empty. */
  sections: Section[];
  balances: Balance[];
  /** Every line that is no part of a row. */
  labels: Line[];
}

const NO_HEADER: Header = [[]];
/** In letter heights, from one line of a description to the next. */
const MAX_LEADING = 1.9;
const MAX_EXTRA_LINES = 12;

const hasColumn = (header: Header | null, role: string) =>
  header?.[0]?.some((column) => column.role === role);

/** A row can end in a balance's words, or share its line with a panel that has one. */
const isBalanceOf = ({ money, words }: PrintedRow, { amount, isWholeLabel }: Balance) =>
  !money ||
  money.amount.cents === 0 ||
  (money.amount === amount && !money.balance && (isWholeLabel || words.length === 0));

class Walk {
  readonly sections: Section<PrintedRow>[] = [];
  readonly balances: Balance[] = [];
  readonly labels: Line[] = [];
  private header = NO_HEADER;
  private section = this.open('');
  /** The row whose description may go on, and its last line so far. */
  private growing: { row: PrintedRow; end: Line } | undefined;
  /** Lines of a description that is centred on the row below them. */
  private leading: Line[] = [];

  constructor(
    private readonly lines: readonly Line[],
    private readonly usesHeaders: boolean,
  ) {}

  take(printed: Line): void {
    const line = withoutPanel(printed, this.header);
    const found = rowsAt(line, this.header);
    const dated = found.filter(({ dates }) => dates.length > 0);
    const [row] = dated;
    const balances = balancesAt(this.lines, printed, !row).filter(
      (each) => !row || isBalanceOf(row, each),
    );
    const header = row ? null : headerAt(this.lines, printed);
    this.balances.push(...balances);

    if (header) this.takeLabel(printed, printed, header);
    else if (line.tokens.length === 0) this.labels.push(printed);
    else if (balances.some(({ amount }) => line.tokens.includes(amount)))
      this.takeLabel(line, printed);
    else if (row && !(this.growing && isNote(row, this.growing.row))) this.takeRows(dated);
    else if (isTotal(line)) this.takeLabel(line, printed);
    else if (found.length === 0 && leadsRow(this.lines, line, this.header)) this.leading.push(line);
    else if (!this.goesOn(line, found[0])) {
      const { rows, heading } = this.section;
      const isRow = row ?? (found[0] && isUndatedRow(found[0], rows.at(-1), heading));
      if (isRow) this.takeRows(found);
      else this.takeLabel(line, printed);
    }
  }

  private open(heading: string): Section<PrintedRow> {
    const section: Section<PrintedRow> = { heading, rows: [] };
    this.sections.push(section);
    return (this.section = section);
  }

  private takeRows(rows: readonly PrintedRow[]): void {
    for (const row of rows) {
      row.above = this.leading.map((line) => extraWords(line, row) ?? []);
      this.section.rows.push(row);
      this.growing = { row, end: row.line };
    }
    this.leading = [];
  }

  /** Adds a line to the row above, if it is more of that row's description, or holds its amount. */
  private goesOn(line: Line, found: PrintedRow | undefined): boolean {
    if (!this.growing || distance(this.growing.end, line) > MAX_LEADING) return false;
    const { row } = this.growing;
    if (row.below.length >= MAX_EXTRA_LINES || !extraWords(line, row)) return false;
    if (found && isUndatedRow(found, row, '')) return false;
    row.money ??= found?.money;
    row.below.push(extraWords(line, row) ?? []);
    this.growing.end = line;
    return true;
  }

  private takeLabel(line: Line, printed: Line, header: Header | null = null): void {
    this.labels.push(printed);
    this.growing = undefined;
    const { section } = this;
    const lastPage = section.rows.at(-1)?.line.page;
    const heading = hasColumn(header, 'date') || this.topsHeader(line) ? null : headingOf(line);

    if (heading) {
      const isRepeat = CONTINUED.test(line.text) || heading === section.heading;
      if (!isRepeat || (lastPage ?? line.page) === line.page) {
        this.open(heading);
        // The columns of checks, or of a table without movements, say nothing of the next section's.
        if (!hasColumn(this.header, 'description')) this.header = NO_HEADER;
      }
    } else if (header && DAILY_BALANCES.test(section.heading)) {
      if (hasColumn(header, 'description')) this.open('');
    } else if (header ? lastPage === line.page : lastPage && isTotal(line)) {
      this.open(header ? section.heading : '');
    }
    if (header && this.usesHeaders) this.header = header;
  }

  /** Whether a line is the upper half of a header, whose words could pass for a heading. */
  private topsHeader(line: Line): boolean {
    const next = this.lines[line.number];
    return (
      !!next &&
      cellsOf(line.tokens).length > 2 &&
      distance(line, next) < 1.5 &&
      !!headerAt(this.lines, next)
    );
  }
}

export function contentsOf(lines: readonly Line[], usesHeaders: boolean): Contents {
  const walk = new Walk(lines, usesHeaders);
  for (const line of lines) walk.take(line);

  const all = walk.sections.flatMap(({ rows }) => rows);
  const hasMoney = (row: PrintedRow): row is Row => row.money !== undefined;
  const labels = walk.labels.concat(all.flatMap((row) => (row.money ? [] : row.line)));
  return {
    sections: walk.sections
      .map(({ heading, rows }) => ({ heading, rows: rows.filter(hasMoney) }))
      .filter(({ heading, rows }) => rows.length > 0 && !DAILY_BALANCES.test(heading)),
    balances: withCarriedOver(walk.balances),
    labels: labels.sort((a, b) => a.number - b.number),
  };
}
