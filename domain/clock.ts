export const DAY_MS = 24 * 60 * 60 * 1000;

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };
