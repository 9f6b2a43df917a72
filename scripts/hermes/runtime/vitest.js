// The part of Vitest's runner that core's tests use.
import './events';

import { fn, spyOn } from '@vitest/spy';

export { expect } from './expect';

const TRIES = 100;

let group;
let tests;
let cleanups;

const withEach = (define) =>
  Object.assign(define, {
    each: (cases) => (name, body) =>
      cases.forEach((values, at) =>
        define(`${name} [${at}]`, () => body(...(cases.every(Array.isArray) ? values : [values]))),
      ),
  });

export const test = withEach((name, body) => tests.push({ group, name, body }));

export const describe = withEach((name, body) => {
  const outer = group;
  group = { name: `${outer.name} > ${name}`, setups: [...outer.setups] };
  body();
  group = outer;
});

export const onTestFinished = (cleanup) => cleanups.unshift(cleanup);
export const beforeEach = (setup) => group.setups.push(setup);
export const afterEach = (cleanup) => beforeEach(() => cleanup);

export function beforeAll(setup) {
  let done;
  beforeEach(() => (done ??= Promise.resolve(setup()).then(() => {})));
}

async function waitFor(check) {
  for (let tries = 1; ; tries++) {
    try {
      return await check();
    } catch (error) {
      if (tries === TRIES) throw error;
      await new Promise((resolve) => setTimeout(resolve, 10));
    }
  }
}

// The engine's own time zone cannot be changed, so only Node tries the device in others.
export const vi = { fn, spyOn, waitFor, stubEnv() {}, unstubAllEnvs() {} };

async function run({ group, body }) {
  cleanups = [];
  try {
    for (const setup of group.setups) {
      const cleanup = await setup();
      if (typeof cleanup === 'function') onTestFinished(cleanup);
    }
    await body({ onTestFinished });
  } finally {
    for (const cleanup of cleanups) await cleanup();
  }
}

/** Takes a function that loads each test file, by its name. */
export async function runFiles(loaders) {
  const count = { passed: 0, failed: 0 };
  function fail(name, error) {
    count.failed++;
    console.log(`FAIL ${name}\n${error?.stack?.split('\n', 8).join('\n')}\n${error?.cause ?? ''}`);
  }

  for (const [name, load] of Object.entries(loaders)) {
    group = { name, setups: [] };
    tests = [];
    try {
      load();
    } catch (error) {
      fail(name, error);
    }
    const start = Date.now();
    for (const one of tests) {
      await run(one).then(
        () => count.passed++,
        (error) => fail(`${one.group.name} > ${one.name}`, error),
      );
    }
    console.log(`${name}: ${tests.length} tests, ${Date.now() - start} ms`);
  }
  console.log(`hermes: ${count.passed} passed, ${count.failed} failed`);
}
