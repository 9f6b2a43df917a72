const clone = globalThis.structuredClone;

// Expo's stand-in throws when its options are null, which the standard allows and pdf.js relies on.
Object.defineProperty(globalThis, 'structuredClone', {
  value: (value: unknown, options?: StructuredSerializeOptions | null) =>
    clone(value, options ?? undefined),
  configurable: true,
  writable: true,
});

export {};
