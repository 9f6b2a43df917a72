// A phone app has no window to name or to close.

export function useWindowTitle(_title: string) {}

export function useCloseWarning(_active: boolean) {}
