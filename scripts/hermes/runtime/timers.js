// Hermes's own setTimeout ignores the delay. These timers fire in the right order, with no waiting.
const whenIdle = globalThis.setTimeout;
const timers = new Set();
let now = 0;

function fireNext() {
  if (timers.size === 0) return;
  const next = [...timers].reduce((first, timer) => (timer.at < first.at ? timer : first));
  timers.delete(next);
  now = next.at;
  next.fire();
}

function setTimeout(callback, delay = 0, ...values) {
  const timer = { at: now + delay, fire: () => callback(...values) };
  timers.add(timer);
  whenIdle(fireNext);
  return timer;
}

Object.assign(globalThis, {
  setTimeout,
  clearTimeout: (timer) => void timers.delete(timer),
  setImmediate: (callback, ...values) => setTimeout(callback, 0, ...values),
  queueMicrotask: (callback) => void Promise.resolve().then(callback),
});
