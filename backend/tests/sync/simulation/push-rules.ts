import { expect } from 'vitest';

import { contentOf } from './witness';

// A minute, and the milliseconds by which a run of edits may step past it.
const MOST_AHEAD_MS = 61_000;

const stampOf = (row) => Date.parse(row.updated_at);

/** A wrong winner or stamp loses nothing, so only the push that made it can show it. */
export function expectFairMerge({ sent, before, after, isRetry, hasLost, nowMs }) {
  expect(stampOf(after), 'a stamp from the future').toBeLessThan(nowMs + MOST_AHEAD_MS);
  if (isRetry) {
    expect(contentOf(after), 'a retry that changed the row').toBe(contentOf(before));
    return;
  }
  if (hasLost) {
    const savedAt = Math.min(stampOf(sent), nowMs);
    expect(savedAt, 'a later write that lost').toBeLessThanOrEqual(stampOf(before));
  }
  if (before && contentOf(after) !== contentOf(before)) {
    expect(stampOf(after), 'a stamp that did not rise').toBeGreaterThan(stampOf(before));
  }
}
