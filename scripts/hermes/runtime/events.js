// Chai announces its plugins as events, which nothing here listens to.
globalThis.Event = class {};
globalThis.EventTarget = class {
  dispatchEvent() {}
};
