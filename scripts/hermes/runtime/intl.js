// A phone lends Hermes its Intl. This is the little of it that core uses, in US English.
/* global ZONES */

class DateTimeFormat {
  constructor(_locale, { timeZone }) {
    this.changes = ZONES[timeZone];
    if (!this.changes) throw new RangeError(`Unknown time zone: ${timeZone}`);
  }

  format(time) {
    const { offset } = this.changes.findLast(({ from }) => from <= time);
    const [year, month, day] = new Date(Number(time) + offset).toISOString().split(/[-T]/);
    return `${month}/${day}/${year}`;
  }
}

globalThis.Intl = { DateTimeFormat };

// eslint-disable-next-line no-extend-native -- Without Intl, the engine's own writes no commas.
Number.prototype.toLocaleString = function (_locale, { maximumFractionDigits = 3 } = {}) {
  const plain = String(Number(this.toFixed(maximumFractionDigits)));
  return plain.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
};
