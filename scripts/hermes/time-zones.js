const NAMES = [
  'UTC',
  'Asia/Tokyo',
  ...['New_York', 'Chicago', 'Denver', 'Phoenix', 'Los_Angeles'].map((city) => `America/${city}`),
  ...['Honolulu', 'Auckland'].map((city) => `Pacific/${city}`),
];

const HOUR = 3_600_000;
const STEP = 2 ** 11 * HOUR;
const END = Date.UTC(2070);

function changesIn(timeZone) {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'shortOffset' });
  const offsetAt = (time) => Number(/GMT([+-]\d+)?/.exec(format.format(time))[1] ?? 0) * HOUR;

  const changes = [{ from: Number.MIN_SAFE_INTEGER, offset: offsetAt(0) }];
  for (let time = STEP; time < END; time += STEP) {
    const offset = offsetAt(time);
    if (offset === changes.at(-1).offset) continue;
    let from = time;
    for (let half = STEP / 2; half >= HOUR; half /= 2) {
      if (offsetAt(from - half) === offset) from -= half;
    }
    changes.push({ from, offset });
  }
  return changes;
}

/** When the clocks change in the time zones that tests use, which Hermes itself cannot tell here. */
export const offsetChanges = () => Object.fromEntries(NAMES.map((name) => [name, changesIn(name)]));
