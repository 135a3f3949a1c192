/** The longest each text may be, in characters as a person sees them. */
export const TEXT_LIMITS = {
  name: 60,
  headline: 80,
  signal: 140,
  requestMessage: 300,
  introReason: 500,
  message: 2000,
  metAt: 100,
  discussed: 4000,
  followUps: 2000,
  inviteNote: 300,
  eventTitle: 120,
  eventVenue: 160,
  eventDescription: 1000,
  reportReason: 1000,
  search: 100,
} as const;

/** One visible character can hide any number of combining marks, so storage has its own cap. */
export const UNITS_PER_CHARACTER = 16;

export const PASSWORD_LENGTH = { min: 8, max: 256 } as const;
export const PAGE_SIZE = { usual: 20, max: 100 } as const;

export const REQUESTS_PER_WEEK = 10;
export const REQUEST_LIFE_DAYS = 30;
export const DECLINE_WAIT_DAYS = 90;
export const INTRO_LIFE_DAYS = 14;
export const OPEN_ASKS = 5;
export const OPEN_INVITES = 5;
export const INVITE_LIFE_DAYS = 30;
export const DRAFTS_PER_DAY = 20;
export const AVAILABILITY_MAX_HOURS = 12;
export const SIGNAL_STALE_DAYS = 30;
