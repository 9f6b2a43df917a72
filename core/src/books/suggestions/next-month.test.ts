import { expect, test } from 'vitest';

import { answersTo, privateFiling, reviewGroups } from '.';
import { fileAnswers } from '../review';
import { loadVendors } from '../vendors';
import { imported, saved } from './testing/outcome';
import { designersYear } from './testing/years';

const statements = (ofDecember) =>
  designersYear().accounts.map(({ text, ...account }) => {
    const [header, ...lines] = text.trim().split('\n');
    const kept = lines.filter((line) => /^(\w+,)?12\//.test(line) === ofDecember);
    return { ...account, text: [header, ...kept].join('\n') };
  });

test('once eleven months are filed, the twelfth takes a few taps', async () => {
  const vendors = await loadVendors();
  const before = await imported(statements(false));
  const answers = answersTo(
    reviewGroups(before, vendors),
    (group) => group.suggestion ?? privateFiling(before, group),
  );
  const filed = saved(before, fileAnswers(before, answers));

  const groups = reviewGroups(await imported(statements(true), filed), vendors);
  // One tap accepts a step's suggestions, and one answers each question.
  const taps = new Set(groups.map(({ key, step, suggestion }) => (suggestion ? step : key)));
  expect(groups.length).toBeGreaterThan(40);
  expect(taps.size).toBeLessThan(10);
});
