// A phone app has no window to name or to close, and no focus for keys to move.

export function useWindowTitle(_title: string) {}

export function useCloseWarning(_active: boolean) {}

export function useFocusReturn() {}

export const PRESS_ON_SPACE = {};
