// NativeWind drops what a phone cannot draw without a word, and only logs a remount.
const remounts: string[] = [];
const { log } = console;

console.log = (...parts) =>
  String(parts[0]).startsWith('CssInterop upgrade warning')
    ? void remounts.push(parts[0].slice(0, 1000))
    : log(...parts);

const FOR_ONE_PLATFORM = /(^|:)(web|ios|android):/;
// NativeWind drops this one's `auto`, which is a phone's default.
const checked = new Set(['flex-auto']);

/** What went wrong with the classes that were drawn since the last call. */
export function takeStyleFaults() {
  const faults = remounts.splice(0);
  for (const [name, style] of globalThis.__css_interop?.styles ?? []) {
    if (checked.has(name)) continue;
    checked.add(name);
    const rules = style.get();
    if (rules?.warnings?.length) {
      faults.push(`A phone cannot draw "${name}": ${JSON.stringify(rules.warnings)}`);
    } else if (!rules && !FOR_ONE_PLATFORM.test(name)) {
      faults.push(`A phone has no class "${name}". If it is for browsers, write "web:${name}".`);
    }
  }
  return faults;
}
