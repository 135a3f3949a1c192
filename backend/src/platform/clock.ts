/** The server's only source of time. Tests pass one that they can move. */
export type Clock = () => Date;

export const systemClock: Clock = () => new Date();

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Adds elapsed time, which the server's time zone and its clock changes cannot affect. */
export const after = (start: Date, milliseconds: number) =>
  new Date(start.getTime() + milliseconds);
