// An app never exits, so its libraries leave timers running. They end with the test file.
const running = new Set<NodeJS.Timeout>();

for (const name of ['setTimeout', 'setInterval']) {
  globalThis[name] = new Proxy(globalThis[name], {
    apply(start, _receiver, args) {
      const timer = start(...args);
      running.add(timer);
      return timer;
    },
  });
}

export const stopTimers = () => running.forEach((timer) => clearTimeout(timer));
