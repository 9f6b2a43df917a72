import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { field } from '../../model';
import { whyEmpty } from '../statements';
import { unlessRefused } from '../testing/damage';
import { pagesOf, readPages, summaryOf } from './testing/pages';

const moneyOf = ({ statements }) =>
  statements.flatMap(({ lines }) => lines.map((line) => line.amount_cents)).join();

const wordsOf = ({ text, left, right, ...piece }) =>
  [...text.matchAll(/\S+/g)].map((match) => {
    const at = (letters) => left + ((right - left) * letters) / text.length;
    return {
      ...piece,
      text: match[0],
      left: at(match.index),
      right: at(match.index + match[0].length),
    };
  });

const layoutNamed = (name) =>
  readFileSync(new URL(`fixtures/layouts/${name}`, import.meta.url), 'utf8').split(
    '==== reads as\n',
  );

describe.each(readdirSync(new URL('fixtures/layouts', import.meta.url)))('%s', (name) => {
  const [text, expected] = layoutNamed(name);
  const pages = pagesOf(text);

  test('is read and proved', () => {
    const reading = readPages(pages);
    expect(summaryOf(reading)).toEqual(expected.trim().split('\n'));
    expect(reading.questions).toEqual([]);
  });

  test('reads the same word by word, backwards, and off its lines', () => {
    const shaken = pages.map((page) =>
      page
        .flatMap(wordsOf)
        .reverse()
        .map((piece, at) => ({ ...piece, baseline: piece.baseline + (at % 3) / 2 })),
    );
    expect(summaryOf(readPages(shaken))).toEqual(summaryOf(readPages(pages)));
  });

  test('with any line missing, gives the same money or does not pass in silence', () => {
    const lines = text.split('\n');
    const money = moneyOf(readPages(pages));
    const misread = lines.filter((_line, missing) => {
      const rest = lines.filter((_other, at) => at !== missing).join('\n');
      const reading = unlessRefused(() => readPages(pagesOf(rest)));
      return reading?.questions.length === 0 && !whyEmpty(reading) && moneyOf(reading) !== money;
    });
    expect(misread).toEqual([]);
  });

  test('with its pieces moved and swapped, gives valid rows or a clear error', () => {
    const pieces = pages.flat();
    const place = fc.noBias(fc.nat(pieces.length - 1));
    const moves = fc.array(fc.tuple(place, place, fc.constantFrom('text', 'left', 'baseline')), {
      maxLength: 8,
    });
    const lines = fc.sample(moves, 25).flatMap((changes) => {
      const changed = new Map(
        changes.map(([at, from, key]) => [pieces[at], { [key]: pieces[from][key] }]),
      );
      const moved = pages.map((page) => page.map((piece) => ({ ...piece, ...changed.get(piece) })));
      return unlessRefused(() => readPages(moved).statements.flatMap((each) => each.lines)) ?? [];
    });
    const isValid = ({ date, amount_cents }) =>
      field.day.safeParse(date).success && field.cents.safeParse(Math.abs(amount_cents)).success;
    expect(lines.length).toBeGreaterThan(0);
    expect(lines.filter((line) => !isValid(line))).toEqual([]);
  });
});

test('a processor’s sale keeps its gross and its fee', () => {
  const [text] = layoutNamed('processor-with-gross-fee-and-net.txt');
  const [{ account, lines }] = readPages(pagesOf(text)).statements;
  expect(account).toMatchObject({ kind: 'processor', processor: 'PayPal' });
  expect(lines[0]).toMatchObject({ amount_cents: 100_000, fee_cents: -2930 });
});
