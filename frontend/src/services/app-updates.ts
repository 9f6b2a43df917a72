/** A phone app is updated by its store, and opens offline by nature. */
export function installForOffline(_onUpdate: (apply: () => void) => void): void {}
