import { ms } from '../dates';
import { DAY } from './snapshots';

const PATIENCE = 14 * DAY;

export const changedSince = (changedAt, instant) => ms(changedAt) > ms(instant);

/**
 * When the first change was made after the last export and the last dismissed reminder, or null if none was.
 * `noted` is an earlier answer.
 */
export function firstUnexported({ changedAt, noted, lastExportAt, dismissedAt }) {
  const counts = (instant) => changedSince(instant, lastExportAt) && changedSince(instant, dismissedAt);
  if (!counts(changedAt)) return null;
  return counts(noted) ? noted : changedAt;
}

export const reminderDue = (since, now) => Boolean(since) && ms(now) - ms(since) >= PATIENCE;
