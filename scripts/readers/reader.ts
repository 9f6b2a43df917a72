/** What each module here exports. `warn` tells of what was skipped or is in doubt. */
export type Reader = (bytes: Uint8Array, warn: (message: string) => void) => unknown;
