import { DAY, ms } from '../dates';

export const KEPT_DAYS = 90;

/** The device value `{ days, at }`: how many days the app has been in use, as of `at`. */
export const DAYS_OF_USE = 'history.daysOfUse';

/** A longer gap, or a jump of the clock, counts as no more than this. */
const LONGEST_GAP_DAYS = 8;

export const daysBetween = (one, other) => Math.abs(ms(one) - ms(other)) / DAY;

export const usageAfter = (use, now) => ({
  days: use ? use.days + Math.min(Math.round(daysBetween(use.at, now)), LONGEST_GAP_DAYS) : 0,
  at: now,
});

/** Both the calendar and the days of use must say so. A wrong clock, or a long break, then expires nothing. */
export const isOlderThan = (days, entry, use) =>
  daysBetween(entry.at, use.at) > days && Math.abs(use.days - entry.dayOfUse) > days;
