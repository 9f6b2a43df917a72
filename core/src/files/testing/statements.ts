import { finish } from '../../model';
import { openMoneyFile } from '../statements';
import { openText } from '../statements/formats';
import { textOfFile } from '../tables';
import { bytesOf } from './files';

const TIME_ZONE = 'America/New_York';

function flattened(reading) {
  const lines = reading.statements
    .flatMap((statement) => statement.lines)
    .sort((a, b) => a.line - b.line);
  return {
    ...reading.statements[0],
    ...reading,
    lines,
    cents: lines.map((line) => line.amount_cents),
    asked: reading.questions.map(({ about }) => about),
  };
}

export const openWritten = (content) =>
  openText(textOfFile(typeof content === 'string' ? bytesOf(content) : content), {
    timeZone: TIME_ZONE,
    lastDay: '2028-01-09',
  });

/** A text file's reading, with its first statement's fields and the lines of all its accounts. */
export const readText = (content, answers) => flattened(finish(openWritten(content).read(answers)));

/** The same for a file of any format. */
export const readFile = async (bytes, answers) =>
  flattened(finish((await openMoneyFile(bytes, TIME_ZONE, '2027-01-09')).read(answers)));
