import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

/** The local calendar day of an instant, as notes store it. */
export const dayOf = (instant) => format(parseISO(instant), 'yyyy-MM-dd');

const NIGHT_ENDS_AT = 6;

/** The day on which a game night began: until six in the morning, that is yesterday. */
export function nightOf(instant) {
  const time = parseISO(instant);
  return format(time.getHours() < NIGHT_ENDS_AT ? subDays(time, 1) : time, 'yyyy-MM-dd');
}

/** Takes an instant or a calendar day. A calendar day reads the same in every time zone. */
export const showDate = (iso) => format(parseISO(iso), 'd MMM yyyy');

export const showDateTime = (instant) => format(parseISO(instant), 'd MMM yyyy, HH:mm');

/** Two right clocks, or one in the wrong time zone, differ by less than this. */
const CLOCK_SLACK_MS = DAY;

/** Whether a time in milliseconds is so far after `now` that one of the two came from a wrong clock. */
export const isFarAhead = (time, now) => time - Date.parse(now) > CLOCK_SLACK_MS;

/** For putting the latest first: a time from a clock that was far ahead counts as unknown, which is 0. */
export const ifPast = (time, now) => (isFarAhead(time, now) ? 0 : time);

export const lastChange = (record, now) => ifPast(ms(record?.updatedAt), now);

/** A change's timestamp: now, or just after the last one if the clock has gone back a little. */
export const stampAfter = (previous, now) =>
  previous && Date.parse(previous) >= Date.parse(now) && !isFarAhead(Date.parse(previous), now)
    ? new Date(Date.parse(previous) + 1).toISOString()
    : now;

/** Takes 'yyyy-MM'. */
export const showMonth = (month) => format(parseISO(month), 'MMMM yyyy');

/** An instant in milliseconds, or 0 if there is none. */
export const ms = (instant) => Date.parse(instant) || 0;
