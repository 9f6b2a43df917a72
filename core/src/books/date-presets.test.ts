import { expect, test } from 'vitest';

import { datePresets, describeRange } from './date-presets';

test('presets reach back across New Year', () => {
  const named = datePresets('2027-01-31').map(({ label, range }) => [label, describeRange(range)]);
  expect(Object.fromEntries(named)).toEqual({
    'All time': 'All time',
    'This month': 'January 2027',
    'Last month': 'December 2026',
    'This quarter': 'Jan 1 – Mar 31, 2027',
    'Last quarter': 'Oct 1 – Dec 31, 2026',
    'This year': '2027',
    'Last year': '2026',
  });
});

test.each([
  [{ from: '2026-03-05' }, 'Since Mar 5, 2026'],
  [{ to: '2026-03-05' }, 'Until Mar 5, 2026'],
  [{ from: '2026-03-05', to: '2026-03-05' }, 'Mar 5, 2026'],
  [{ from: '2025-12-01', to: '2026-01-31' }, 'Dec 1, 2025 – Jan 31, 2026'],
])('%j is named %s', (range, name) => expect(describeRange(range)).toBe(name));
