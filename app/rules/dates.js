import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The local calendar day of an instant, as notes store it. */
export const dayOf = (instant) => format(parseISO(instant), 'yyyy-MM-dd');

/** Takes an instant or a calendar day. A calendar day reads the same in every time zone. */
export const showDate = (iso) => format(parseISO(iso), 'd MMM yyyy');

export const showDateTime = (instant) => format(parseISO(instant), 'd MMM yyyy, HH:mm');

/** A change's timestamp: now, or just after the last one if the clock has gone back. */
export const stampAfter = (previous, now) =>
  previous && Date.parse(previous) >= Date.parse(now)
    ? new Date(Date.parse(previous) + 1).toISOString()
    : now;

/** Takes 'yyyy-MM'. */
export const showMonth = (month) => format(parseISO(month), 'MMMM yyyy');

/** An instant in milliseconds, or 0 if there is none. */
export const ms = (instant) => Date.parse(instant) || 0;
