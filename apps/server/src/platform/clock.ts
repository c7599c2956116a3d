/** An instant as an ISO string in UTC with milliseconds. Such strings sort and compare as their times do. */
export type Instant = string;

export type Clock = () => Instant;

export const systemClock: Clock = () => new Date().toISOString();

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function shifted(instant: Instant, milliseconds: number): Instant {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}
