export type Clock = () => Date;

export const systemClock: Clock = () => new Date();

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The instant `ms` from now, spelled as the database stores instants. */
export const instantIn = (clock: Clock, ms: number) =>
  new Date(clock().getTime() + ms).toISOString();
