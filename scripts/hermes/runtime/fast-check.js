// Node tries every case of a property. A tenth of them shows whether the engine makes a difference.
import * as fc from '../../../node_modules/fast-check/lib/fast-check.js';

const fewer = (runs = 100) => Math.ceil(runs / 10);

export default {
  ...fc,
  assert: (property, options) =>
    fc.assert(property, { ...options, numRuns: fewer(options?.numRuns) }),
  sample: (arbitrary, count) => fc.sample(arbitrary, fewer(count)),
};
