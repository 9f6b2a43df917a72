/** By `KeyboardEvent.key`, with letters in lower case. */
export type Shortcuts = Record<string, (() => unknown) | undefined>;

// A phone has no keys but those for typing.
export const HAS_KEYS: boolean = false;

export function useShortcuts(_shortcuts: Shortcuts | null) {}
